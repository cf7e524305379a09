import { formatPixKey } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TaxIdRow } from '@/components/TaxIdRow';
import { DetailCard, DetailRow } from '@/components/ui';
import { parsePixKeyInput } from '@/lib/pixKeyInput';
import type { StepProps } from './StepLayout';

export function ApplicationSummary({ draft, rejectedCompany }: Omit<StepProps, 'updateDraft'>): ReactElement {
  const { t } = useTranslation();
  const pixKey = parsePixKeyInput(draft.pixKey);

  return (
    <DetailCard>
      <TaxIdRow display={rejectedCompany && draft.taxId === '' ? rejectedCompany.taxIdDisplay : draft.taxId} />
      <DetailRow label={t('settings.company.legalName')} value={draft.legalName.trim()} />
      <DetailRow label={t('settings.company.tradeName')} value={draft.tradeName.trim()} />
      <DetailRow
        label={t('settings.pixKey.label')}
        value={pixKey.success ? formatPixKey(pixKey.data) : rejectedCompany?.settlementPixKeyDisplay}
      />
    </DetailCard>
  );
}
