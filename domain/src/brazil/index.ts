export { buildBankSlipBarcode } from './buildBankSlipBarcode';
export { extractSlipLine } from './extractSlipLine';
export { parseSlipLine, type ParsedSlip } from './parseSlipLine';
export { formatPixKey, getPixKeyDisplay, parsePixKey, pixKeyTypes, type PixKey, type PixKeyType } from './pixKey';
export { getLastPayableDate, type SlipKind } from './slipDueDate';
export { formatSlipLine, getSlipLine } from './slipLayout';
export { formatTaxIdInput, getTaxIdDisplay, parseTaxId } from './taxId';
