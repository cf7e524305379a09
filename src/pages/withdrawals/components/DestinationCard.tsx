import { formatPixKey } from '@vintem/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle, ListRow, RowGroup, Text, TextLink } from '@/components/ui';
import { useCompany } from '@/hooks/useCompany';

import type { Destination } from '../hooks/useWithdrawalForm';
import { DestinationSheet } from './DestinationSheet';

interface DestinationCardProps {
  /** Null is the company's key. */
  destination: Destination | null;
  onChange: (destination: Destination | null) => void;
}

export function DestinationCard({ destination, onChange }: DestinationCardProps): ReactElement {
  const { t } = useTranslation();
  const { company } = useCompany();
  const [isOpen, setIsOpen] = useState(false);

  function selectDestination(nextDestination: Destination | null): void {
    setIsOpen(false);
    onChange(nextDestination);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconCircle icon="pix" />}
          title={destination?.holderName ?? t('withdrawals.destination.companyKey')}
          subtitle={
            <Text variant="caption" tone="secondary" numberOfLines={1} ellipsizeMode="middle">
              {destination ? formatPixKey(destination.pixKey) : company.settlementPixKeyDisplay}
            </Text>
          }
          control={<TextLink label={t('common.actions.change')} onPress={() => setIsOpen(true)} />}
        />
      </RowGroup>
      <DestinationSheet
        isOpen={isOpen}
        hasOtherKey={destination !== null}
        onSelect={selectDestination}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
