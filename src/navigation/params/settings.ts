export type SettingsParams = {
  Settings: undefined;
  CompanySettings: undefined;
  Units: undefined;
  Companies: undefined;
  ChangePixKey: undefined;
};
