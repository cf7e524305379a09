/** The 6-digit code in an e-mail's plain text, if it has one. */
export function findEmailCode(email: { text?: string } | undefined): string | undefined {
  return email?.text?.match(/\b\d{6}\b/)?.[0];
}
