export const fees = {
  title: 'Taxas e simulador',
  tabs: { simulator: 'Simulador', table: 'Tabela' },
  empty: {
    title: 'Suas taxas chegam com a aprovação',
    message: 'Assim que o cadastro for aprovado, a tabela e o simulador aparecem aqui.',
    action: 'Acompanhar cadastro',
  },
  table: {
    single: 'À vista',
    perSale: 'por venda',
    installments: 'Parcelado',
    onTotal: 'sobre o total da venda',
    free: 'Grátis',
    note: 'Se uma taxa mudar, avisamos os proprietários. As vendas já feitas não mudam.',
  },
  simulator: {
    amountKinds: { gross: 'Vou cobrar', net: 'Quero receber' },
    amountLabels: { gross: 'Valor da venda (R$)', net: 'Valor que você quer receber (R$)' },
    resultTitles: { gross: 'Cobre do cliente', net: 'Você recebe' },
    rows: { gross: 'O cliente paga', net: 'Você recebe', fee: 'Taxa de {{rate}}' },
    method: 'Forma de pagamento',
    installments: 'Parcelas',
    noNet: 'Com este valor, a taxa fica com a venda inteira. Tente um valor maior.',
  },
  schedule: {
    title: 'Quando você recebe',
    ifSoldToday: 'vendendo hoje',
    single: 'De uma vez',
    installment: 'Parcela {{number}} de {{total}}',
    moved: 'próximo dia útil',
  },
};
