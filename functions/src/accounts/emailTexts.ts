import { CODE_LIFETIME_MS, type Language } from '@vintem/domain';

const LIFETIME_MINUTES = CODE_LIFETIME_MS / 60_000;

const ptBR = {
  codeValidity: `O código vale por ${LIFETIME_MINUTES} minutos e só pode ser usado uma vez.`,
  signIn: {
    subject: 'Seu código para entrar no Vintém',
    heading: 'Seu código de acesso',
    instruction: 'Digite este código no app para entrar na sua conta.',
    footnote:
      'Não passe este código para ninguém: o Vintém nunca o pede por telefone ou mensagem. Se não foi você, troque sua senha em “Esqueci minha senha”.',
  },
  passwordReset: {
    subject: 'Crie uma nova senha no Vintém',
    heading: 'Crie uma nova senha',
    instruction: 'Digite este código no app para criar sua nova senha.',
    footnote: 'Não passe este código para ninguém. Se não foi você, ignore este e-mail: sua senha continua a mesma.',
  },
  unknownAccount: {
    subject: 'Não encontramos sua conta no Vintém',
    heading: 'Este e-mail não tem conta',
    paragraphs: [
      'Recebemos um pedido de nova senha, mas não há conta no Vintém com este e-mail.',
      'Tente outro e-mail que você usa, ou crie sua conta no app.',
    ],
    footnote: 'Se não foi você, ignore este e-mail.',
  },
  action: {
    subject: 'Código de confirmação do Vintém',
    heading: 'Confira antes de confirmar',
    withdrawToNewKey: (tradeName: string, amount: string, pixKey: string) =>
      `Este código confirma um saque de ${amount} de ${tradeName} para a chave PIX ${pixKey}.`,
    changePixKey: (tradeName: string, pixKey: string) =>
      `Este código confirma a troca da chave PIX de ${tradeName} para ${pixKey}.`,
    grantOwner: (tradeName: string, email: string) =>
      `Este código torna ${email} proprietário de ${tradeName}, com acesso a todo o dinheiro e a todos os dados.`,
    footnote:
      'Não passe este código para ninguém. Se não foi você, troque sua senha agora: isso encerra o acesso em todos os outros celulares.',
  },
};

const en: typeof ptBR = {
  codeValidity: `The code is valid for ${LIFETIME_MINUTES} minutes and works once.`,
  signIn: {
    subject: 'Your code to sign in to Vintém',
    heading: 'Your sign-in code',
    instruction: 'Enter this code in the app to sign in to your account.',
    footnote:
      'Do not share this code: Vintém never asks for it by phone or message. If this was not you, change your password under “Forgot password”.',
  },
  passwordReset: {
    subject: 'Create a new Vintém password',
    heading: 'Create a new password',
    instruction: 'Enter this code in the app to create your new password.',
    footnote: 'Do not share this code. If this was not you, ignore this e-mail: your password stays the same.',
  },
  unknownAccount: {
    subject: 'We could not find your Vintém account',
    heading: 'This e-mail has no account',
    paragraphs: [
      'We received a request for a new password, but no Vintém account has this e-mail.',
      'Try another e-mail that you use, or create your account in the app.',
    ],
    footnote: 'If this was not you, ignore this e-mail.',
  },
  action: {
    subject: 'Your Vintém confirmation code',
    heading: 'Check before you confirm',
    withdrawToNewKey: (tradeName, amount, pixKey) =>
      `This code confirms a withdrawal of ${amount} from ${tradeName} to the PIX key ${pixKey}.`,
    changePixKey: (tradeName, pixKey) => `This code confirms changing the PIX key of ${tradeName} to ${pixKey}.`,
    grantOwner: (tradeName, email) =>
      `This code makes ${email} an owner of ${tradeName}, with access to all of its money and data.`,
    footnote:
      'Do not share this code. If this was not you, change your password now: that signs out every other phone.',
  },
};

export const EMAIL_TEXTS: Record<Language, typeof ptBR> = { 'pt-BR': ptBR, en };
