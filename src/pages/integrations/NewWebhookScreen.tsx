import type { OperationResponse } from '@vintem/domain';
import { useState, type ReactElement } from 'react';

import { useAppNavigation } from '@/hooks/useAppNavigation';

import { SecretReveal } from './components/SecretReveal';
import { WebhookForm } from './components/WebhookForm';

export function NewWebhookScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [endpoint, setEndpoint] = useState<OperationResponse<'addWebhookEndpoint'> | null>(null);

  if (endpoint === null) return <WebhookForm onAdded={setEndpoint} />;
  return (
    <SecretReveal
      kind="webhooks"
      secret={endpoint.secret}
      onDone={() => navigation.replace('WebhookDetail', { endpointId: endpoint.endpointId })}
    />
  );
}
