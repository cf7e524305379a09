import { isCompanyReadOnly } from '@vintem/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CompanyStatusBanner } from '@/components/CompanyStatusBanner';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Button, IconButton, ListSkeleton, Screen, useIsCompactWidth, useIsLargeText } from '@/components/ui';
import { useCompany } from '@/hooks/useCompany';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { EntryFilters } from '@/services/statement';

import { useEntrySelection } from '../hooks/useEntrySelection';
import { useReconciliation } from '../hooks/useReconciliation';
import { useStatement } from '../hooks/useStatement';
import { useStatementExport } from '../hooks/useStatementExport';
import { EntryList } from './EntryList';
import { TotalsSkeleton } from './PeriodTotals';
import { SelectionBar } from './SelectionBar';

interface StatementViewProps {
  header: 'large' | 'back';
  title: string;
  toolbar: ReactNode;
  filters: EntryFilters;
  empty: ReactNode;
}

/** The entries that `filters` select, with their totals, reconciliation and export. */
export function StatementView({ header, title, toolbar, filters, empty }: StatementViewProps): ReactElement {
  const { t } = useTranslation();
  const { company, scope } = useCompany();
  const isReadOnly = useIsOffline() || isCompanyReadOnly(company);
  const statement = useStatement(filters);
  const reconciliation = useReconciliation();
  const entrySelection = useEntrySelection(filters);
  const { openExport, exportSheet } = useStatementExport(statement);
  const { entriesQuery } = statement;
  const { selection, loadingDate, startSelecting, stopSelecting } = entrySelection;

  const headerActions = selection ? (
    <Button variant="pill" label={t('common.actions.cancel')} onPress={stopSelecting} />
  ) : (
    <>
      <IconButton
        icon="checkmark-done-outline"
        tone="primary"
        label={t('statement.selection.start')}
        isDisabled={isReadOnly || !entriesQuery.data?.length}
        onPress={startSelecting}
      />
      <ExportButton onPress={openExport} />
    </>
  );

  return (
    <Screen
      header={header}
      title={selection ? t('statement.selection.title') : title}
      isScrollable={false}
      headerActions={headerActions}
      toolbar={toolbar}
      footer={
        selection && (
          <SelectionBar
            entries={selection.entries}
            listType={filters.type}
            reconciliation={reconciliation}
            isIncomplete={loadingDate !== undefined}
            onDone={stopSelecting}
          />
        )
      }
    >
      <OfflineBanner updatedAt={entriesQuery.updatedAt} />
      {isCompanyReadOnly(company) && <CompanyStatusBanner />}
      <QueryBoundary query={entriesQuery} skeleton={<StatementSkeleton />}>
        {(entries) => (
          <EntryList
            // Another selection starts at the top, instead of keeping the position of a row that both share.
            key={JSON.stringify([scope, filters])}
            entries={entries}
            statement={statement}
            entrySelection={entrySelection}
            reconciliation={reconciliation}
            isReadOnly={isReadOnly}
            empty={empty}
          />
        )}
      </QueryBoundary>
      {exportSheet}
    </Screen>
  );
}

function ExportButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const isCompactWidth = useIsCompactWidth();
  const isLargeText = useIsLargeText();
  const props = { icon: 'download-outline', label: t('common.actions.export'), onPress } as const;

  return isCompactWidth || isLargeText ? (
    <IconButton tone="primary" {...props} />
  ) : (
    <Button variant="pill" {...props} />
  );
}

function StatementSkeleton(): ReactElement {
  return (
    <>
      <TotalsSkeleton />
      <ListSkeleton rowCount={7} hasHeader />
    </>
  );
}
