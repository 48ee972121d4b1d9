import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from './useServices';

/** Asks before something is destroyed: `await confirm({ title, message, confirmLabel })`. */
export function useConfirm() {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  return useCallback(
    (question) => dialogs.confirm({ cancelLabel: t('common.cancel'), ...question }),
    [dialogs, t],
  );
}

export function useConfirmDiscard() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return (message = t('forms.discardMessage')) =>
    confirm({
      title: t('forms.discardTitle'),
      message,
      confirmLabel: t('forms.discard'),
      cancelLabel: t('forms.keepEditing'),
    });
}
