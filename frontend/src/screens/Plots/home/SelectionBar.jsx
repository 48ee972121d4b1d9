import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ActionButton from '../../../components/buttons/ActionButton';
import TextLink from '../../../components/buttons/TextLink';
import Words from '../../../components/content/Words';
import { palette, tones } from '../../../constants/colors';
import { space } from '../../../constants/metrics';
import DeletePlotsPanel from '../DeletePlotsPanel';
import ChangePlotsPanel from './ChangePlotsPanel';

/** What can be done with the ticked `plots`, of which the search hides `hiddenCount`. */
export default function SelectionBar({ plots, hiddenCount, onApplied, onDone }) {
  const { t } = useTranslation();
  const [panel, setPanel] = useState(null);
  const [outcome, setOutcome] = useState(null);
  const count = plots.length;
  const closePanel = () => setPanel(null);

  function report(message) {
    setOutcome(message);
    closePanel();
    onApplied();
  }

  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <View aria-live="polite" style={styles.fill}>
          <Words variant="heading" pinned>
            {count > 0 ? t('plots.many.selected', { count }) : (outcome ?? t('plots.many.hint'))}
          </Words>
          {hiddenCount > 0 && (
            <Words variant="caption" color={tones.caution.text} pinned>
              {t('plots.many.hidden', { count: hiddenCount })}
            </Words>
          )}
        </View>
        <TextLink label={t('common.done')} onPress={onDone} style={styles.done} />
      </View>
      {count > 0 && (
        <View style={styles.row}>
          <ActionButton
            kind="destroy"
            icon="trash-outline"
            label={t('common.delete')}
            pinned
            onPress={() => setPanel('delete')}
            style={styles.fill}
          />
          <ActionButton
            icon="create-outline"
            label={t('plots.many.change')}
            pinned
            onPress={() => setPanel('change')}
            style={styles.fill}
          />
        </View>
      )}
      {count > 0 && panel === 'change' && (
        <ChangePlotsPanel
          plots={plots}
          onChanged={(changed) => report(t('plots.many.changed', { count: changed }))}
          onClose={closePanel}
        />
      )}
      {count > 0 && panel === 'delete' && (
        <DeletePlotsPanel
          plots={plots}
          onDeleted={() => report(t('plots.many.deleted', { count }))}
          onClose={closePanel}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: palette.edge,
    backgroundColor: palette.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  fill: { flex: 1 },
  done: { alignItems: 'flex-end' },
});
