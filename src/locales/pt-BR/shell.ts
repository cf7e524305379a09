export const shell = {
  tabs: {
    Home: 'Início',
    Sales: 'Vendas',
    ChargeTab: 'Cobrar',
    Statement: 'Extrato',
    AlertsTab: 'Alertas',
    More: 'Mais',
  },
  unreadAlerts: 'Alertas, não lidos: {{badge}}',
  signOut: 'Sair da conta',
  sessionEnded: 'Sua sessão foi encerrada',
  staleData: 'Não foi possível atualizar. Toque para tentar de novo.',
  offline: {
    banner: 'Sem internet',
    updatedToday: 'Sem internet · atualizado às {{time}}',
    updatedEarlier: 'Sem internet · atualizado: {{dateTime}}',
    nothingStoredTitle: 'Sem conexão',
    nothingStoredMessage:
      'Estes dados ainda não estão salvos neste celular. Eles aparecem assim que a internet voltar.',
  },
  companyStatus: {
    pending: 'Estamos verificando seu cadastro. Depois da aprovação, você já pode cobrar e sacar.',
    rejected: 'Cadastro não aprovado',
    rejectedHint: 'Revise os dados e envie de novo.',
    suspended: 'Empresa suspensa: somente consulta',
    suspendedHint: 'Cobranças, saques e pagamentos estão bloqueados.',
    closed: 'Esta empresa foi encerrada.',
  },
  filters: {
    archivedUnit: 'Arquivada',
    allDevices: 'Todas as maquininhas',
    allMethods: 'Todas as formas',
  },
  screenError: {
    title: 'Esta tela não abriu',
    message: 'Seus dados estão a salvo. Tente abrir de novo.',
  },
  code: {
    label: 'Código de 6 dígitos',
    actionTitle: 'Confirme com o código',
    sentTo: 'Enviamos um código de 6 dígitos para',
    lifetime: '. Ele vale por {{minutes}} minutos.',
    resend: 'Reenviar código',
    resendIn: 'Reenviar código em {{time}}',
    resent: 'Enviamos um novo código',
  },
  identity: {
    title: 'Confirme que é você',
    confirm: 'Confirmar senha',
    failed: 'Não foi possível confirmar que é você. Tente de novo.',
  },
};
