import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Words a failure. The reason `scans.noMarker` is the message `scans.refusal.noMarker`. */
export function useFailureText() {
  const { t } = useTranslation();
  return useCallback(
    ({ reason = 'common.unexpected', values }) =>
      t([reason.replace('.', '.refusal.'), 'common.refusal.unexpected'], { ...values }),
    [t],
  );
}
