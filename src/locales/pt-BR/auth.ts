export const auth = {
  tagline: 'Cada centavo das suas vendas, às claras.',
  unreachable: 'Não conseguimos conectar. Confira sua internet e tente de novo.',
  email: 'E-mail',
  password: 'Senha',
  newPassword: 'Nova senha',
  passwordChanged: 'Senha alterada',
  passwordHint: 'Use {{length}} caracteres ou mais.',
  signIn: {
    submit: 'Entrar',
    forgotPassword: 'Esqueci minha senha',
    register: 'Criar conta',
  },
  register: {
    title: 'Crie sua conta',
    subtitle: 'Leva um minuto. Depois você cadastra seu negócio ou aceita um convite.',
    name: 'Seu nome',
    privacy: 'Como cuidamos dos seus dados',
  },
  code: {
    title: 'Confira seu e-mail',
  },
  forgotPassword: {
    title: 'Esqueceu a senha?',
    subtitle: 'Informe o e-mail da sua conta. Enviamos um código para você criar outra.',
    submit: 'Enviar código',
  },
  resetPassword: {
    title: 'Crie uma nova senha',
    sentTo: 'Se houver uma conta, enviamos um código de 6 dígitos para',
    submit: 'Salvar e entrar',
  },
};
