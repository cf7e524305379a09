export const payoutsErrors = {
  withdrawalBelowMinimum: 'O saque mínimo é de R$ 1,00.',
  insufficientBalance: 'O valor é maior que o saldo disponível',
  dailyWithdrawalLimit:
    'Sua empresa já fez os 5 saques de hoje. Você pode sacar de novo a partir da meia-noite de Brasília.',
  unknownPixKey: 'Não encontramos essa chave Pix. Confira a chave com quem vai receber.',
  billNotFound: 'Não encontramos esse boleto. Confira os números ou peça uma segunda via a quem o emitiu.',
  billExpired: 'Este boleto venceu e não pode mais ser pago. Peça uma segunda via a quem o emitiu.',
  billAlreadyPaid: 'Este boleto já foi pago ou tem um pagamento em andamento. Não é preciso pagar de novo.',
  billAmountChanged: 'O valor deste boleto mudou. Nada foi pago: confira o novo valor e confirme de novo.',
  billAmountRequired: 'Este boleto não traz valor. Informe quanto você quer pagar.',
  saleNotRefundable: 'Esta venda não pode ser estornada. O estorno vale só para vendas aprovadas no cartão ou no Pix.',
  refundWindowClosed: 'O prazo de 90 dias para estornar esta venda acabou. Combine a devolução com o cliente.',
};
