import type { DomainError } from '@vintem/domain';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CompanyStatusBanner } from '@/components/CompanyStatusBanner';
import { Banner } from '@/components/ui';
import { WriteButton } from '@/components/WriteButton';
import { useCompany } from '@/hooks/useCompany';
import { useErrorMessage } from '@/hooks/useErrorMessage';

interface ChargeActionProps extends ComponentProps<typeof WriteButton> {
  /** A failure that belongs to no field. */
  error?: DomainError | null;
}

/** The submit button, or the reason why this member cannot create a charge. */
export function ChargeAction({ error, ...buttonProps }: ChargeActionProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { company, activeUnits } = useCompany();

  if (company.status !== 'active') return <CompanyStatusBanner />;
  if (activeUnits.length === 0) return <Banner tone="warning" message={t('charges.new.noActiveUnit')} />;
  return (
    <>
      {error && <Banner tone="negative" message={getErrorMessage(error)} />}
      <WriteButton {...buttonProps} />
    </>
  );
}
