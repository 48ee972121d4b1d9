import { productPerTank } from '@leafwall/core/spraying/tankMix.js';
import { productFigure } from '@leafwall/core/units/product.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import MeasureRow from '../../components/content/MeasureRow';
import Words from '../../components/content/Words';
import Panel from '../../components/layout/Panel';
import MeterBar from '../../components/status/MeterBar';
import NoticeBox from '../../components/status/NoticeBox';
import { palette } from '../../constants/colors';
import { space } from '../../constants/metrics';
import { useFormat } from '../../hooks/useFormat';

/** The formula's result. It stays as it is when the user chooses to apply another dose. */
export default function DoseResult({ dose, sources }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { trvM3Ha, waterLHa, productPerHa, productUnit } = dose;
  const perTank = productPerHa && dose.tankL && productPerTank(dose);
  const share = t('dose.labelShare', { share: format.measure('percent', 100 * dose.labelShare) });
  const origin = t(`dose.origin.${dose.trvSource}`, {
    trv: format.measure('trv', trvM3Ha),
    day: format.day(sources?.day),
    scans: sources?.dayMean?.count,
  });

  return (
    <Panel style={styles.card}>
      <View style={styles.top}>
        <Words variant="title" role="heading" color={palette.lime}>
          {t('dose.result')}
        </Words>
        <Words variant="caption" color={palette.surface}>
          {trvM3Ha ? origin : t('dose.fillIn')}
        </Words>
      </View>
      <MeasureRow
        measures={[
          {
            figure: format.figure('waterRate', waterLHa),
            unit: format.unit('waterRate'),
            caption: t('dose.water'),
          },
          {
            ...productFigure(format, productPerHa, productUnit, 'perArea'),
            caption: t('dose.product'),
          },
          { ...productFigure(format, perTank, productUnit), caption: t('dose.perTank') },
        ]}
      />
      {productPerHa !== null && <MeterBar share={dose.labelShare} text={share} label={share} />}
      {productPerHa !== null && dose.cappedAtLabel && <NoticeBox message={t('dose.capped')} />}
      {dose.waterClampedTo && (
        <NoticeBox
          message={t(`dose.clamped.${dose.waterClampedTo}`, {
            water: format.measure('waterRate', waterLHa),
          })}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  top: {
    gap: space.xs,
    margin: -space.lg,
    marginBottom: 0,
    padding: space.lg,
    backgroundColor: palette.forest,
  },
});
