import { useMutation, useMutationState } from '@tanstack/react-query';
import { MAX_RECONCILED_ENTRIES, type StatementEntry } from '@vintem/domain';
import { useTranslation } from 'react-i18next';

import { useCompany } from '@/hooks/useCompany';
import { useDatabase } from '@/hooks/useDatabase';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useOperation } from '@/hooks/useOperation';
import { splitIntoChunks } from '@/lib/splitIntoChunks';
import { getEntryDocument } from '@/services/statement';
import { showToast } from '@/store/toast';

const MUTATION_KEY = 'reconciliation';

interface Change {
  entries: StatementEntry[];
  reconciled: boolean;
}

export interface Reconciliation {
  /** Has a stable identity. A failure shows a toast. */
  reconcile(change: Change, callbacks?: { onSuccess(): void }): void;
  /** The latest change, until it ends. */
  pendingChange: Change | undefined;
  /** Returns the entry as it will be once the changes in progress succeed. */
  applyPendingChanges(entry: StatementEntry): StatementEntry;
}

function isChange(variables: unknown): variables is Change {
  return typeof variables === 'object' && variables !== null && 'entries' in variables;
}

/** A change shows only while its mutation is pending, so a failure reverts it. */
export function useReconciliation(): Reconciliation {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const database = useDatabase();
  const { member } = useCompany();
  const operation = useOperation('reconcileEntries');

  async function saveChange({ entries, reconciled }: Change): Promise<void> {
    for (const chunk of splitIntoChunks(entries, MAX_RECONCILED_ENTRIES)) {
      await operation.mutateAsync({ entryIds: chunk.map((entry) => entry.id), reconciled });
    }
    // A server read shares the listeners' stream, so the list is current once it ends and no row flips back meanwhile.
    // The change is saved even if that read fails.
    await Promise.allSettled(entries.slice(-1).map((entry) => database.readDocument(getEntryDocument(entry))));
  }

  const mutation = useMutation({
    mutationKey: [MUTATION_KEY],
    // Changes run in order, so the last press on an entry wins.
    scope: { id: MUTATION_KEY },
    mutationFn: saveChange,
    onError: (error) => showToast(t('statement.reconcile.failed', { reason: getErrorMessage(error) }), 'error'),
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey: [MUTATION_KEY], status: 'pending' },
    select: ({ state }) => state.variables,
  }).filter(isChange);
  const reconciledById = new Map(
    pendingChanges.flatMap(({ entries, reconciled }) => entries.map(({ id }) => [id, reconciled] as const)),
  );

  return {
    reconcile: mutation.mutate,
    pendingChange: mutation.isPending ? mutation.variables : undefined,
    applyPendingChanges(entry) {
      const reconciled = reconciledById.get(entry.id) ?? entry.reconciled;
      if (reconciled === entry.reconciled) return entry;
      return { ...entry, reconciled, reconciledBy: reconciled ? { id: member.id, name: member.name } : null };
    },
  };
}
