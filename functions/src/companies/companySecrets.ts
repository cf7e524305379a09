import { pixKeySchema, type PixKey } from '@vintem/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { AtomicWrite } from '../core/atomicWrite';
import type { ServerContext } from '../core/context';
import { decryptText, encryptText } from '../core/cryptography';
import { getPrivateCollection, requireData } from '../core/references';

export interface CompanySecrets {
  taxId: string;
  pixKey: PixKey;
}

interface EncryptedSecrets {
  encryptedTaxId: string;
  encryptedPixKey: string;
}

function getSecretsReference(context: ServerContext, companyId: string): DocumentReference<EncryptedSecrets> {
  return getPrivateCollection<EncryptedSecrets>(context, `companies/${companyId}/private`).doc('secrets');
}

export async function getCompanySecrets(context: ServerContext, companyId: string): Promise<CompanySecrets> {
  const { encryptedTaxId, encryptedPixKey } = requireData(await getSecretsReference(context, companyId).get());
  return {
    taxId: decryptText(context.config, encryptedTaxId, companyId),
    pixKey: pixKeySchema.parse(JSON.parse(decryptText(context.config, encryptedPixKey, companyId))),
  };
}

export async function getSettlementPixKey(context: ServerContext, companyId: string): Promise<PixKey> {
  return (await getCompanySecrets(context, companyId)).pixKey;
}

export function writeCompanySecrets(
  write: AtomicWrite,
  context: ServerContext,
  companyId: string,
  secrets: CompanySecrets,
): void {
  write.set(getSecretsReference(context, companyId), {
    encryptedTaxId: encryptText(context.config, secrets.taxId, companyId),
    encryptedPixKey: encryptText(context.config, JSON.stringify(secrets.pixKey), companyId),
  });
}
