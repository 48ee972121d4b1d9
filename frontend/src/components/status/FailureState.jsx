import { useTranslation } from 'react-i18next';
import { useFailureText } from '../../hooks/useFailureText';
import { useLoggedFailure } from '../../hooks/useLoggedFailure';
import BlankState from './BlankState';

export default function FailureState({ failure, title, onRetry, children }) {
  const { t } = useTranslation();
  const textOf = useFailureText();
  useLoggedFailure(failure);
  return (
    <BlankState
      icon="alert-circle-outline"
      tone="danger"
      title={title ?? t('common.failedTitle')}
      message={textOf(failure)}
      action={onRetry && { label: t('common.retry'), icon: 'refresh-outline', onPress: onRetry }}
    >
      {children}
    </BlankState>
  );
}
