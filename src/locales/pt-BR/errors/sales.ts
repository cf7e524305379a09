export const salesErrors = {
  feeRuleMissing:
    'Esta forma de pagamento ainda não foi liberada para a sua empresa. Escolha outra ou tente mais tarde.',
  amountBelowFee: 'O valor é baixo demais para esta forma de pagamento. Aumente o valor.',
  dueDateInPast: 'Esta data já passou. Escolha hoje ou um dia futuro.',
  dueDateTooFar: 'Escolha um vencimento de até 1 ano a partir de hoje.',
  invalidPostalCode: 'Digite os 8 números do CEP.',
  invalidState: 'Digite a sigla do estado, como SP.',
  chargeNotPending: 'Esta cobrança já foi paga, cancelada ou expirou. Confira a situação dela em Vendas.',
};
