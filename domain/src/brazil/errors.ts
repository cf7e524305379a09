export const parseErrorCodes = [
  'invalidAmount',
  'invalidTaxId',
  'invalidCnpj',
  'invalidCpf',
  'invalidPixKey',
  'ambiguousPixKey',
  'invalidSlipLength',
  'invalidSlipLine',
] as const;
