import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChip } from '@/components/ui';
import { useCompany } from '@/hooks/useCompany';
import { useLiveList } from '@/hooks/useLiveList';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { getApiKeysQuery } from '@/services/integrations';
import { getMembersQuery } from '@/services/members';

import { formatAuditActor, type AuditActor } from '../auditText';

const PROVIDER: AuditActor = { userId: null, userName: null };

interface ActorFilterChipProps {
  value: AuditActor | null;
  onChange: (actor: AuditActor | null) => void;
  /** The actors of the loaded events, which add the people who have left the team. */
  loadedActors: AuditActor[];
}

function getActorKey({ userId }: AuditActor): string {
  return userId ?? 'provider';
}

export function ActorFilterChip({ value, onChange, loadedActors }: ActorFilterChipProps): ReactElement {
  const { t } = useTranslation();
  const { company } = useCompany();
  const members = useLiveQuery(getMembersQuery(company.id)).data ?? [];
  const apiKeys = useLiveList(getApiKeysQuery(company.id)).data ?? [];

  const actorByKey = new Map<string, AuditActor>();
  const membersByName = [...members].sort((first, second) => first.name.localeCompare(second.name));
  const knownActors = [...membersByName, ...apiKeys].map(({ id, name }) => ({ userId: id, userName: name }));
  for (const actor of [...knownActors, PROVIDER, ...loadedActors, value ?? PROVIDER]) {
    if (!actorByKey.has(getActorKey(actor))) actorByKey.set(getActorKey(actor), actor);
  }

  return (
    <FilterChip
      label={t('audit.filters.person')}
      allLabel={t('audit.filters.allPeople')}
      options={[...actorByKey].map(([key, actor]) => ({ value: key, label: formatAuditActor(t, actor) }))}
      value={value && getActorKey(value)}
      onChange={(key) => onChange(key === null ? null : (actorByKey.get(key) ?? null))}
    />
  );
}
