import { v5 } from 'uuid';

// Changing the namespace, or the parts given for a kind of document, would turn duplicate events into new documents.
const ID_NAMESPACE = '6f1d6c0e-6a52-4d0b-9a55-3c1f0b7e8d42';

/** The same parts always give the same UUID, so a repeated write conflicts instead of duplicating. */
export function deriveId(...parts: (string | number)[]): string {
  return v5(JSON.stringify(parts), ID_NAMESPACE);
}

export function deriveSaleId(companyId: string, providerRef: string): string {
  return deriveId('sale', companyId, providerRef);
}

export function deriveDeviceId(companyId: string, serial: string): string {
  return deriveId('device', companyId, serial);
}
