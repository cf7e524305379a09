export type ChargesParams = {
  NewCharge: { method?: 'pix' | 'slip'; amountCents?: number; description?: string } | undefined;
  Charge: { saleId: string };
};
