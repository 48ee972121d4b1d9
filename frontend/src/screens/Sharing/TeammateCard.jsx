import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import CardActions from '../../components/buttons/CardActions';
import InitialsDisc from '../../components/content/InitialsDisc';
import Words from '../../components/content/Words';
import Panel from '../../components/layout/Panel';
import FailureNotice from '../../components/status/FailureNotice';
import StatusPill from '../../components/status/StatusPill';
import { space } from '../../constants/metrics';
import { useCallable } from '../../hooks/data/useCallable';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';

const ROLE_PILLS = {
  owner: { tone: 'good', icon: 'key-outline' },
  editor: { tone: 'info', icon: 'create-outline' },
  viewer: { tone: 'neutral', icon: 'eye-outline' },
};

export default function TeammateCard({ member, manageable }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { run: call, busy, failure } = useAction(useCallable());
  const { userId, displayName: name, email, role } = member;
  const otherRole = role === 'editor' ? 'viewer' : 'editor';

  async function revoke() {
    const confirmed = await confirm({
      title: t('sharing.revokeTitle', { name }),
      message: t('sharing.revokeMessage'),
      confirmLabel: t('sharing.revoke'),
    });
    if (confirmed) await call('revokeMember', { userId });
  }

  const actions = [
    {
      label: t(`sharing.make.${otherRole}`),
      onPress: () => call('changeRole', { userId, role: otherRole }),
    },
    { label: t('sharing.revoke'), destroys: true, onPress: revoke },
  ];
  return (
    <Panel>
      <View style={styles.person}>
        <InitialsDisc name={name} />
        <View style={styles.words}>
          <View style={styles.nameAndRole}>
            <Words variant="heading">{name}</Words>
            <StatusPill {...ROLE_PILLS[role]} label={t(`terms.role.${role}`)} />
          </View>
          <Words variant="caption">{email}</Words>
        </View>
      </View>
      <FailureNotice failure={failure} />
      {manageable && <CardActions subject={name} actions={actions} disabled={busy} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  person: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: space.xs },
  nameAndRole: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
});
