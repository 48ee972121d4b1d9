import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Touchable from '../../../components/buttons/Touchable';
import Words from '../../../components/content/Words';
import { palette, tones } from '../../../constants/colors';
import { radius } from '../../../constants/metrics';
import { CAPTURE_METHODS } from '../../../services/capture/captureMethods';

/** The capture methods on one line, which chips would not keep to on a small phone. */
export default function MethodSwitch({ allowed, chosen, onChoose }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('scans.methodLabel')} style={styles.track}>
      {Object.keys(CAPTURE_METHODS).map((method) => (
        <Touchable
          key={method}
          role="radio"
          label={t(`scans.method.${method}`)}
          aria-checked={method === chosen}
          disabled={!allowed.includes(method)}
          onPress={() => onChoose(method)}
          style={[styles.segment, method === chosen && styles.chosen]}
        >
          <Words variant="label" color={method === chosen ? tones.good.text : undefined} pinned>
            {t(`scans.method.${method}`)}
          </Words>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.pill, backgroundColor: palette.rule },
  segment: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  chosen: { borderWidth: 1, borderColor: palette.action, backgroundColor: tones.good.tint },
});
