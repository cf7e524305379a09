export const privacy = {
  title: 'Privacidade',
  heading: 'Seus dados, às claras',
  summary: 'Guardamos só o necessário para você vender e receber. O app não tem anúncios nem ferramentas de rastreio.',
  openAccount: 'Abrir Conta e segurança',
  sections: {
    collected: {
      title: 'O que guardamos e por quê',
      items: [
        { label: 'Sua conta', text: 'Nome, e-mail, senha e idioma, para você entrar e a equipe saber quem fez o quê.' },
        {
          label: 'Sua empresa',
          text: 'CNPJ ou CPF, razão social, nome fantasia e chave Pix, para verificar o negócio e fazer os saques. O documento de identidade vai direto ao serviço de pagamentos, que o apaga depois da análise.',
        },
        {
          label: 'Vendas e pagamentos',
          text: 'Valores, descrições e nomes de quem paga boletos ou recebe de você. Do cartão, só a bandeira e os 4 últimos dígitos. Documento completo e endereço do pagador, só até o boleto ser emitido.',
        },
      ],
    },
    location: {
      title: 'Onde ficam',
      items: [
        { label: 'Em São Paulo', text: 'Os dados da conta, da empresa e das vendas ficam em servidores do Google.' },
        {
          label: 'Nos Estados Unidos',
          text: 'O serviço de login, Firebase Authentication, guarda e-mail, senha protegida, horários de acesso e endereços IP. Ele não recebe seu nome nem dados da empresa.',
        },
        {
          label: 'Neste celular',
          text: 'Uma cópia criptografada das últimas listas, para uso sem internet. Ela dura até 30 dias e é apagada quando você sai da conta. Um cadastro não enviado também fica aqui, até o envio ou até você sair.',
        },
      ],
    },
    recipients: {
      title: 'Quem mais recebe',
      items: [
        {
          label: 'Serviço de pagamentos',
          text: 'O cadastro da empresa, os pagadores de boleto e o destino dos saques.',
        },
        { label: 'Serviço de e-mail', text: 'Os códigos e convites, com o endereço de quem os recebe.' },
        {
          label: 'Google',
          text: 'Registros técnicos do servidor, com endereços IP, e métricas de uso do leitor de boletos. As imagens do leitor não saem do celular.',
        },
        { label: 'Integrações da empresa', text: 'Vendas e pagamentos, se um proprietário conectar outro sistema.' },
      ],
    },
    retention: {
      title: 'Por quanto tempo',
      items: [
        { label: 'Sua conta', text: 'Até você excluí-la. Cópias de segurança guardam os dados até expirarem.' },
        { label: 'Dados temporários', text: 'Códigos, 1 dia. Convites, até 30 dias. Alertas, 180 dias.' },
        {
          label: 'Registros financeiros',
          text: 'São mantidos por obrigação legal, mesmo depois de excluir a conta ou encerrar a empresa. Seu nome de usuário sai deles; razão social, pagadores e beneficiários ficam.',
        },
      ],
    },
    rights: {
      title: 'Seus direitos pela LGPD',
      items: [
        {
          label: 'Ver, corrigir e excluir',
          text: 'Em Conta e segurança você baixa uma cópia dos seus dados, corrige seu nome e exclui a conta. Quem é o único proprietário de uma empresa passa antes esse papel a alguém ou a encerra.',
        },
        { label: 'Reclamar', text: 'Você pode recorrer à ANPD, que fiscaliza a proteção de dados no Brasil.' },
      ],
    },
  },
};
