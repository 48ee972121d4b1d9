import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ActionButton from '../../../components/buttons/ActionButton';
import TextLink from '../../../components/buttons/TextLink';
import Words from '../../../components/content/Words';
import { palette, tones } from '../../../constants/colors';
import { space } from '../../../constants/metrics';

function Note({ text, tone, link }) {
  return (
    <View aria-live="polite" style={styles.note}>
      <Words color={tones[tone].text} style={styles.noteText}>
        {text}
      </Words>
      <TextLink {...link} />
    </View>
  );
}

/** `groups` are the ticked fields by crop. The button goes on with the first. */
export default function ChooserFooter({
  groups,
  addedCount,
  hiddenCount,
  onUntickHidden,
  onContinue,
  onDone,
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [next, ...later] = groups;
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom + space.md }]}>
      {addedCount > 0 && (
        <Note
          tone="good"
          text={t('imports.added', { count: addedCount })}
          link={{ label: t('imports.finish'), onPress: onDone }}
        />
      )}
      {hiddenCount > 0 && (
        <Note
          tone="caution"
          text={t('imports.hidden', { count: hiddenCount })}
          link={{ label: t('imports.untick'), onPress: onUntickHidden }}
        />
      )}
      {later.length > 0 && (
        <Words variant="caption">
          {t('imports.cropFirst', {
            crop: next.label,
            count: later.flatMap(({ fields }) => fields).length,
          })}
        </Words>
      )}
      <ActionButton
        label={
          next ? t('imports.continue', { count: next.fields.length }) : t('imports.noneTicked')
        }
        disabled={!next}
        onPress={() => onContinue(next)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: space.sm,
    paddingTop: space.md,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderTopColor: palette.edge,
    backgroundColor: palette.surface,
  },
  note: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginVertical: -space.xs },
  noteText: { flex: 1 },
});
