export const EMAIL_FIELD_PROPS = {
  icon: 'mail-outline',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'email',
  textContentType: 'username',
} as const;

export const CURRENT_PASSWORD_FIELD_PROPS = {
  icon: 'lock-closed-outline',
  isPassword: true,
  autoComplete: 'current-password',
} as const;

export const NEW_PASSWORD_FIELD_PROPS = {
  icon: 'lock-closed-outline',
  isPassword: true,
  autoComplete: 'new-password',
} as const;
