import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Words from '../../components/content/Words';
import { tones } from '../../constants/colors';
import { radius, space } from '../../constants/metrics';
import { useFormat } from '../../hooks/useFormat';
import { riskTone } from './riskTone';

function verdictKey(verdict, { kind }) {
  if (verdict === 'highButCovered') return 'risk.highButCovered';
  if (verdict === 'highToday') return `risk.whenHigh.${kind}`;
  if (verdict === 'highLater') return `risk.whenExpected.${kind}`;
  return verdict === 'clear' ? 'risk.noneHigh' : `risk.noneHighBut.${verdict}`;
}

export default function WorstRisk({ model, day, index, verdict }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { tint, text } = tones[riskTone(index, verdict === 'clear')];
  return (
    <View accessible style={[styles.card, { backgroundColor: tint }]}>
      {index > 0 && (
        <View style={styles.top}>
          <View style={styles.names}>
            <Words variant="label" color={text}>
              {t('risk.worst')}
            </Words>
            <Words variant="title" color={text}>
              {t(`infection.model.${model.id}`)}
            </Words>
            <Words variant="label" color={text}>
              {format.day(day, 'withWeekday')}
            </Words>
          </View>
          <Words variant="figure" color={text}>
            {index}
          </Words>
        </View>
      )}
      <Words color={text}>{t(verdictKey(verdict, model))}</Words>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.lg, borderRadius: radius.card },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  names: { flex: 1 },
});
