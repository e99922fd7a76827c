import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ModalScreen } from '@/components/ui/ModalScreen';
import { Text } from '@/components/ui/Text';

interface ErrorBoundaryState {
  error: Error | null;
}

function RenderErrorScreen({
  error,
  onRetry,
}: {
  error: Error;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ModalScreen title={t('common.appName')}>
      <EmptyState
        icon="alert"
        tone="error"
        title={t('errors.crashTitle')}
        text={t('errors.crashText')}
      >
        <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
        <Text variant="caption" color="textSecondary" isCentered selectable>
          {error.message}
        </Text>
      </EmptyState>
    </ModalScreen>
  );
}

/** Replaces a screen that throws while rendering. Retry remounts the navigation at Schedule. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): ErrorBoundaryState {
    return { error };
  }

  render(): ReactNode {
    const { error } = this.state;
    if (error === null) return this.props.children;
    return <RenderErrorScreen error={error} onRetry={() => this.setState({ error: null })} />;
  }
}
