export type ReceivablesParams = {
  Receivables: { date?: string } | undefined;
};
