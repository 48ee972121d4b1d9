import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import SwitchRow from '../../components/inputs/SwitchRow';
import FailureNotice from '../../components/status/FailureNotice';
import NoticeBox from '../../components/status/NoticeBox';
import { useProfile } from '../../hooks/account/useProfile';
import { useNotificationAccess } from '../../hooks/device/useNotificationAccess';
import { useAction } from '../../hooks/useAction';

export default function RiskAlertsSwitch() {
  const { t } = useTranslation();
  const { profile, updateProfile } = useProfile();
  const { access, ask } = useNotificationAccess();
  const { riskAlerts } = profile;

  const toggle = useAction(async () => {
    await updateProfile({ riskAlerts: !riskAlerts });
    if (!riskAlerts && access === 'undetermined') await ask();
  });

  const remedy = {
    undetermined: { label: t('settings.allowNotifications'), onPress: ask },
    denied: { label: t('common.openSettings'), onPress: () => Linking.openSettings() },
  }[access];

  return (
    <>
      <SwitchRow
        on={riskAlerts}
        icon="notifications-outline"
        title={t('settings.riskAlerts')}
        subtitle={t('settings.riskAlertsHint')}
        onChange={toggle.run}
      />
      <FailureNotice failure={toggle.failure} />
      {riskAlerts && remedy && (
        <NoticeBox
          tone="caution"
          icon="notifications-off-outline"
          message={t('settings.notificationsOff')}
          action={remedy}
        />
      )}
    </>
  );
}
