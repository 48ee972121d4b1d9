import { HIGH_RISK } from '@leafwall/core/advice/risk.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Words from '../../components/content/Words';
import { tones } from '../../constants/colors';
import { radius, space } from '../../constants/metrics';
import { useFormat } from '../../hooks/useFormat';
import { riskTone } from './riskTone';

function verdictKey({ model, day, index }, { today, caveat }) {
  if (index < HIGH_RISK) return caveat ? `risk.noneHighBut.${caveat}` : 'risk.noneHigh';
  return day === today ? `risk.whenHigh.${model.kind}` : `risk.whenExpected.${model.kind}`;
}

/** The week's highest index. A `caveat` says why a low one is no all-clear. */
export default function WorstRisk({ risk, today, caveat }) {
  const { model, day, index } = risk;
  const { t } = useTranslation();
  const format = useFormat();
  const { tint, text } = tones[riskTone(index, !caveat)];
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
      <Words color={text}>{t(verdictKey(risk, { today, caveat }))}</Words>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.lg, borderRadius: radius.card },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  names: { flex: 1 },
});
