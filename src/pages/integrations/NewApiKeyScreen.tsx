import { useState, type ReactElement } from 'react';

import { useAppNavigation } from '@/hooks/useAppNavigation';

import { ApiKeyForm } from './components/ApiKeyForm';
import { SecretReveal } from './components/SecretReveal';

export function NewApiKeyScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [key, setKey] = useState<string | null>(null);

  if (key === null) return <ApiKeyForm onCreated={setKey} />;
  return <SecretReveal kind="apiKeys" secret={key} onDone={() => navigation.popTo('ApiKeys')} />;
}
