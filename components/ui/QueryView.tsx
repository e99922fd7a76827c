import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  /** For use inside scrolling content. */
  isInline?: boolean;
  children: (data: Data) => ReactNode;
}

/** Most reads finish sooner, and a spinner that flashes looks slower than none. */
const SPINNER_DELAY_MS = 200;

function DelayedLoadingState(): ReactElement | null {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return isVisible ? <LoadingState /> : null;
}

/** Renders a query's loading state, its error with a retry, or its data. */
export function QueryView<Data>({ query, isInline, children }: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.isError) {
    return (
      <EmptyState
        icon="alert"
        tone="error"
        isInline={isInline}
        title={t('errors.loadFailedTitle')}
        text={t('errors.loadFailedText')}
      >
        <Button label={t('common.retry')} icon="refresh" onPress={() => void query.refetch()} />
      </EmptyState>
    );
  }
  return query.data === undefined ? <DelayedLoadingState /> : children(query.data);
}
