import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import TextLink from '../../components/buttons/TextLink';
import Touchable from '../../components/buttons/Touchable';
import Icon from '../../components/content/Icon';
import Words from '../../components/content/Words';
import StatusPill from '../../components/status/StatusPill';
import { palette } from '../../constants/colors';
import { space } from '../../constants/metrics';
import { useRole } from '../../hooks/account/useRole';
import { useWorkspace } from '../../hooks/account/useWorkspace';
import { useLargeText } from '../../hooks/useLargeText';
import WorkspacePicker from './WorkspacePicker';

/** The open workspace's name, which a tap changes. Editors also get the `link` ({ label, onPress }). */
export default function WorkspaceSwitcher({ caption, link }) {
  const { t } = useTranslation();
  const { workspace } = useWorkspace();
  const { canEdit } = useRole();
  const largeText = useLargeText();
  const [picking, setPicking] = useState(false);

  return (
    <View style={!largeText && styles.row}>
      <Touchable
        label={t('plots.home.switchFrom', { name: workspace.name })}
        onPress={() => setPicking(true)}
        style={styles.switcher}
      >
        <View style={styles.nameRow}>
          <Words variant="title" style={styles.name}>
            {workspace.name}
          </Words>
          <Icon name="chevron-down" color={palette.outline} />
        </View>
        {caption && <Words variant="caption">{caption}</Words>}
      </Touchable>
      {canEdit && link && <TextLink {...link} />}
      {!canEdit && (
        <StatusPill
          tone="neutral"
          icon="eye-outline"
          label={t('plots.home.viewOnly')}
          style={styles.role}
        />
      )}
      {picking && <WorkspacePicker onClose={() => setPicking(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  switcher: { flex: 1, justifyContent: 'center' },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  name: { flexShrink: 1 },
  role: { alignSelf: 'center' },
});
