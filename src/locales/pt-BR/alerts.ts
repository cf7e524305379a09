export const alerts = {
  title: 'Alertas',
  filters: { all: 'Todos', unread: 'Não lidos' },
  markRead: 'Marcar como lido: {{title}}',
  unread: 'Não lido',
  markAllRead: 'Marcar lidos',
  allMarkedRead: 'Alertas marcados como lidos',
  empty: {
    title: 'Nenhum alerta',
    message: 'Avisamos aqui quando algo precisar de você, como uma venda recusada ou uma maquininha sem sinal.',
    action: 'Ver vendas',
  },
  noUnread: { title: 'Tudo em dia', message: 'Você já leu todos os seus alertas.', action: 'Ver todos' },
  kinds: {
    saleRefused: { title: 'Venda de {{amount}} recusada' },
    saleRefunded: { title: 'Venda de {{amount}} estornada', message: 'O valor foi devolvido ao cliente.' },
    chargeback: {
      title: 'Venda de {{amount}} contestada',
      message: 'O cliente contestou no banco. O valor fica retido até a decisão.',
    },
    disputeWon: { title: 'Disputa de {{amount}} ganha', message: 'A venda voltou a valer e o valor é seu.' },
    refundFailed: {
      title: 'O estorno de {{amount}} falhou',
      message: 'O cliente não recebeu o valor de volta. Confira a venda.',
    },
    deviceOffline: {
      title: '{{device}} ficou sem sinal',
      message: 'Veja se a maquininha está ligada e com internet.',
    },
    feeChanged: {
      title_one: 'Uma taxa mudou',
      title_other: '{{count}} taxas mudaram',
      change: '{{method}}: de {{previous}} para {{current}}',
      addition: '{{method}}: agora {{current}}',
      more: '{{changes}} e mais {{remainingCount}}',
    },
    withdrawalFailed: { title: 'O saque de {{amount}} falhou', message: '{{reason}}. O valor voltou para o saldo.' },
    newPixKeyUsed: {
      title: 'Saque de {{amount}} para uma nova chave',
      message: 'Primeiro saque para {{pixKey}}. Confira se você reconhece.',
    },
    billFailed: {
      title: 'O pagamento de {{amount}} falhou',
      message: '{{payee}}: a conta não foi paga. O valor voltou para o saldo.',
    },
    newPayeePaid: {
      title: 'Conta de {{amount}} para um novo beneficiário',
      message: 'Primeiro pagamento para {{payee}}. Confira se você reconhece.',
    },
    billDue: {
      title: '{{payee}} vence {{day}}',
      pastTitle: '{{payee}} venceu {{day}}',
      message: 'Conta salva de {{amount}}.',
      messageWithoutAmount: 'Conta salva, com valor a informar.',
    },
    pixKeyChanged: {
      title: 'A chave Pix da empresa mudou',
      message: 'A nova chave é {{pixKey}}. Confira se você reconhece.',
    },
    ownerGranted: {
      title: 'Novo acesso de proprietário',
      message: 'Concedido a {{email}}. Confira se você reconhece.',
    },
  },
  feeChange: {
    title: 'Mudança de taxas',
    message: 'Vale para as vendas desde {{dateTime}}. As anteriores continuam com a taxa antiga.',
    previous: 'Antes: {{rate}}',
    directions: { increased: 'Subiu', decreased: 'Baixou', changed: 'Mudou', added: 'Nova' },
    seeFees: 'Ver todas as taxas',
  },
};
