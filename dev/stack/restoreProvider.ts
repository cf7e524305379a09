import { getCompanySecrets } from '../../functions/src/companies/companySecrets';
import { getCollection, getCompanies } from '../../functions/src/core/references';
import type { LocalServer } from '../../test/support/LocalServer';
import { SAMPLE_DOCUMENT } from '../../test/support/TestCompany';

/** The fake provider keeps its data in memory, so after a restart it relearns key holders and payees from Firestore. */
export async function restoreProvider({ context, provider }: LocalServer): Promise<void> {
  for (const snapshot of (await getCompanies(context).where('status', '!=', 'closed').get()).docs) {
    const { id, legalName, tradeName } = snapshot.data();
    const { taxId, pixKey } = await getCompanySecrets(context, id);
    await context.provider.submitMerchant(id, { taxId, legalName, tradeName, pixKey, document: SAMPLE_DOCUMENT });

    for (const billSnapshot of (await getCollection(context, id, 'savedBills').get()).docs) {
      const { barcode, payee } = billSnapshot.data();
      await provider.setBill(id, barcode, { payee });
    }
  }
}
