export type AuthParams = {
  SignIn: undefined;
  Register: undefined;
  EmailCode: { email: string; name?: string };
  ForgotPassword: { email: string } | undefined;
  ResetPassword: { email: string };
};
