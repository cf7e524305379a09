export type ChargesParams = {
  NewCharge:
    | { method?: 'pix' | 'slip'; amountCents?: number; description?: string; unitId?: string; payerName?: string }
    | undefined;
  Charge: { saleId: string };
};
