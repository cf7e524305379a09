export const EMAIL_FIELD_PROPS = {
  icon: 'mail-outline',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'email',
  textContentType: 'username',
} as const;
