import { useQueryClient } from '@tanstack/react-query';
import { ErrorBoundary } from 'react-error-boundary';
import { Screen } from '../components/Screen';
import { LoadFailure } from '../components/States';
import { useText } from '../hooks/useText';

function BrokenScreen({ resetErrorBoundary }) {
  const { t } = useText();
  return (
    <Screen title={t('terms.appName')}>
      <LoadFailure hint={t('app.screenBroke')} onRetry={resetErrorBoundary} />
    </Screen>
  );
}

/** Keeps a fault in one screen from blanking the app. Saved data may be the cause, so a retry fetches it afresh. */
export function ScreenGuard({ children }) {
  const queryClient = useQueryClient();
  return (
    <ErrorBoundary FallbackComponent={BrokenScreen} onReset={() => queryClient.resetQueries()}>
      {children}
    </ErrorBoundary>
  );
}
