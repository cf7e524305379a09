import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from './ui';

/** `display` is a formatted or partly redacted tax ID, of which only a CNPJ contains a slash. */
export function TaxIdRow({ display }: { display: string }): ReactElement {
  const { t } = useTranslation();
  return <DetailRow label={t(`settings.pixKey.types.${display.includes('/') ? 'cnpj' : 'cpf'}`)} value={display} />;
}
