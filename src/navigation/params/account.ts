export type AccountParams = {
  Account: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  CloseCompany: undefined;
  Privacy: undefined;
};
