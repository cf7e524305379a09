export const accountsErrors = {
  passwordTooShort: 'A senha precisa ter 10 caracteres ou mais.',
  passwordTooLong: 'A senha pode ter até 128 caracteres.',
  invalidCredentials: 'E-mail ou senha incorretos. Confira e tente de novo.',
  wrongPassword: 'Senha incorreta. Confira e tente de novo.',
  emailInUse: 'Este e-mail já tem conta. Digite a senha dela ou toque em “Esqueci minha senha”.',
  tooManyAttempts: 'Muitas tentativas seguidas. Espere alguns minutos e tente de novo.',
  invalidCode: 'Código incorreto. Confira os 6 dígitos do e-mail mais recente.',
  codeExpired: 'Este código venceu ou já foi usado. Peça um novo.',
  codeAttemptsExceeded: 'Foram 5 tentativas com o código errado. Peça um novo.',
  codeResendTooSoon: 'Acabamos de enviar um código. Espere 30 segundos para pedir outro.',
  codeLimitReached: 'Você já pediu 10 códigos na última hora. Tente de novo mais tarde.',
  emailNotSent: 'Não conseguimos enviar o e-mail. Confira o endereço e tente de novo.',
  actionCodeRequired: 'Confirme com o código enviado para o seu e-mail.',
  sessionRevoked: 'Sua sessão foi encerrada. Entre de novo.',
  soleOwner: 'Você é o único proprietário de uma empresa. Torne outra pessoa proprietária ou encerre a empresa antes.',
  companyHasOpenItems:
    'A empresa ainda tem saldo, valores a receber, cobranças ou pagamentos em andamento. Resolva isso antes de encerrar.',
};
