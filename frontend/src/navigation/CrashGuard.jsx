import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import ActionButton from '../components/buttons/ActionButton';
import FailureState from '../components/status/FailureState';

/** Keeps a crash inside one screen or tab, and shows a way back. */
export default function CrashGuard({ navigation, children }) {
  const { t } = useTranslation();
  return (
    <ErrorBoundary
      fallbackRender={({ error, resetErrorBoundary }) => (
        <FailureState title={t('common.crashedTitle')} failure={error} onRetry={resetErrorBoundary}>
          {navigation.canGoBack() && (
            <ActionButton kind="tinted" label={t('common.goBack')} onPress={navigation.goBack} />
          )}
        </FailureState>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
