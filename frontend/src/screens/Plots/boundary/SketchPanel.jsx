import { areaHa } from '@leafwall/core/geo/area.js';
import { boundaryFault } from '@leafwall/core/geo/boundaryFault.js';
import { polygonOf } from '@leafwall/core/geo/edges.js';
import { MAX_BOUNDARY_CORNERS } from '@leafwall/core/records/limits.js';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import ActionButton from '../../../components/buttons/ActionButton';
import Words from '../../../components/content/Words';
import { palette, tones } from '../../../constants/colors';
import { radius, space } from '../../../constants/metrics';
import { useFormat } from '../../../hooks/useFormat';

/** The panel over the foot of the map: area and corners so far, a `hint`, and one `extra` control. */
export default function SketchPanel({ corners, holes, hint, extra, onUndo, onConfirm, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const boundary = polygonOf(corners, holes);
  const fault = boundaryFault(boundary);
  const showsFault = fault !== null && corners.length >= 3;
  const faultKey = fault === 'crossesItself' ? 'plots.boundary.crossing' : `plots.fault.${fault}`;

  return (
    <ScrollView
      style={styles.panel}
      contentContainerStyle={styles.content}
      alwaysBounceVertical={false}
    >
      <View style={styles.top}>
        <View aria-live="polite" style={styles.tally}>
          <Words variant="figure">{format.measure('area', fault ? null : areaHa(boundary))}</Words>
          <Words variant="caption">{t('plots.boundary.corners', { count: corners.length })}</Words>
        </View>
        {extra}
      </View>
      <Words
        aria-live="polite"
        color={showsFault ? tones.danger.text : undefined}
        style={styles.hint}
      >
        {showsFault ? t(faultKey, { corners: MAX_BOUNDARY_CORNERS }) : hint}
      </Words>
      {children}
      <View style={styles.buttons}>
        <ActionButton
          kind="tinted"
          icon="arrow-undo-outline"
          label={t('plots.boundary.undo')}
          disabled={!onUndo}
          onPress={onUndo}
          style={styles.button}
        />
        <ActionButton
          icon="checkmark"
          label={t('plots.boundary.confirm')}
          disabled={corners.length === 0}
          onPress={() => onConfirm(corners)}
          style={styles.button}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 0,
    maxHeight: '60%',
    marginTop: -radius.sheet,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.surface,
  },
  content: { gap: space.sm, padding: space.lg },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  tally: { flexGrow: 1 },
  // Room for two lines, so that the map does not shift under the finger when the hint changes.
  hint: { minHeight: 40 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  button: { flexGrow: 1 },
});
