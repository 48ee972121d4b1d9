import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Icon from '../../../components/content/Icon';
import Words from '../../../components/content/Words';
import { palette } from '../../../constants/colors';
import { radius, space } from '../../../constants/metrics';

function Tag({ icon, label }) {
  return (
    <View style={styles.tag}>
      <Icon name={icon} size={14} color={palette.lime} />
      <Words variant="badge" color={palette.lime} pinned style={styles.label}>
        {label}
      </Words>
    </View>
  );
}

/** Two lines over the live picture. The whole plant, from top to foot, belongs between them. */
export default function FrameGuides() {
  const { t } = useTranslation();
  return (
    <View style={styles.guides}>
      <View style={[styles.guide, styles.top]}>
        <Tag icon="arrow-down" label={t('scans.frame.top')} />
      </View>
      <View style={[styles.guide, styles.ground]}>
        <Tag icon="arrow-up" label={t('scans.frame.ground')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  guides: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  guide: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'flex-start',
    padding: space.xs,
    borderColor: palette.surface,
  },
  top: { top: '9%', borderTopWidth: 2 },
  ground: { bottom: '6%', borderBottomWidth: 2 },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: palette.forest,
  },
  label: { flexShrink: 1 },
});
