import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, Switch, View } from 'react-native';
import LinkRow from '../../components/content/LinkRow';
import FailureNotice from '../../components/status/FailureNotice';
import NoticeBox from '../../components/status/NoticeBox';
import { palette } from '../../constants/colors';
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
      <LinkRow
        role="switch"
        aria-checked={riskAlerts}
        icon="notifications-outline"
        title={t('settings.riskAlerts')}
        subtitle={t('settings.riskAlertsHint')}
        onPress={toggle.run}
        trailing={
          // The whole row is the control, and the switch only shows its state.
          <View aria-hidden style={styles.inert}>
            <Switch
              value={riskAlerts}
              trackColor={{ false: palette.outline, true: palette.action }}
              ios_backgroundColor={palette.outline}
              thumbColor={palette.surface}
            />
          </View>
        }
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

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
