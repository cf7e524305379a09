import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppServices } from '@/hooks/useAppServices';
import { useIsOffline } from '@/hooks/useIsOffline';

import { ErrorState, Screen } from './ui';

interface ErrorBoundaryProps {
  /** Adds a back button to the error screen. */
  onBack?: () => void;
  children: ReactNode;
}

/** Keeps a screen that throws while rendering from taking the app down. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <ErrorScreen onBack={this.props.onBack} onRetry={() => this.setState({ hasError: false })} />;
  }
}

function ErrorScreen({ onBack, onRetry }: { onBack?: () => void; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const { liveStore, storedCopies } = useAppServices();
  const isOffline = useIsOffline();

  // A stored copy renders before its listener opens, so one that causes the error would never be replaced.
  function retryWithServerData(): void {
    if (!isOffline) {
      storedCopies.discardAll();
      liveStore.saveAll();
    }
    onRetry();
  }

  return (
    <Screen header={onBack ? 'back' : 'none'} onBack={onBack}>
      <ErrorState
        title={t('shell.screenError.title')}
        message={t('shell.screenError.message')}
        onRetry={retryWithServerData}
      />
    </Screen>
  );
}
