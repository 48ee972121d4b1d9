import { productPerTank } from '@leafwall/core/spraying/tankMix.js';
import { MISSING } from '@leafwall/core/units/createFormat.js';
import { LABEL_UNITS } from '@leafwall/core/units/labelUnits.js';
import { pouredText, productFigure } from '@leafwall/core/units/product.js';
import { waterText } from '@leafwall/core/wording/tankSheet.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import MeasureRow from '../../components/content/MeasureRow';
import Words from '../../components/content/Words';
import NoticeBox from '../../components/status/NoticeBox';
import { tones } from '../../constants/colors';
import { space } from '../../constants/metrics';
import { useFormat } from '../../hooks/useFormat';
import { cropText } from '../Plots/cropText';
import { doseRange, measureRange, productsOfLine } from './planText';

const unitOf = (line) => LABEL_UNITS[line?.entry?.labelUnit]?.productUnit;

const perTank = ({ perHa, waterLHa } = {}, tankL) =>
  perHa && waterLHa && tankL ? productPerTank({ productPerHa: perHa, waterLHa, tankL }) : null;

/** Unknown, as NaN, if any plot's rate is. */
const overPlots = (rates) =>
  rates.reduce((sum, [perHa, areaHa]) => sum + (perHa ?? NaN) * areaHa, 0);

/** A product that follows other lines of its label on other crops has a row for each. */
function rowName(line, { lines, sites }, t) {
  const hasOtherRows =
    line.product && lines.some((other) => other !== line && other.product === line.product);
  if (!hasOtherRows) return line.name ?? t('dose.product');
  const plots = sites.map(({ plot }) => plot).filter(({ id }) => line.plotIds.has(id));
  return `${line.name} (${[...new Set(plots.map((plot) => cropText(plot, t)))].join(', ')})`;
}

/** What will be mixed. It follows every choice, the user's own dose and water included. */
function DoseResult({ plan }) {
  const { t } = useTranslation();
  const has = (...faults) => plan.problems.some(({ fault }) => faults.includes(fault));
  const isSimple = plan.sites.length <= 1 && plan.lines.length <= 1;

  if (has('noSharedWater')) {
    return <NoticeBox tone="danger" message={t('dose.refusal.noSharedWater')} />;
  }
  return (
    <>
      {isSimple ? <OneProduct plan={plan} /> : <Table plan={plan} />}
      {has('doseNotChosen', 'targetNotChosen') && (
        <Words variant="caption" color={tones.caution.text} centred>
          {t('dose.waitsForChoice')}
        </Words>
      )}
    </>
  );
}

function OneProduct({ plan }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [line] = plan.lines;
  const [product] = line ? productsOfLine(plan, line) : [];
  const water = format.figure('waterRate', plan.plots[0]?.waterLHa);
  return (
    <MeasureRow
      measures={[
        { figure: water, unit: format.unit('waterRate'), caption: t('dose.water') },
        {
          ...productFigure(format, product?.perHa, unitOf(line), 'perArea'),
          caption: t('dose.product'),
        },
        {
          ...productFigure(format, perTank(product, plan.tankL), unitOf(line)),
          caption: t('dose.perTank'),
        },
      ]}
    />
  );
}

// Several plots may need several strengths, so they get totals where one plot gets its tank.
function Table({ plan }) {
  const { t } = useTranslation();
  const format = useFormat();
  const onePlot = plan.sites.length === 1;
  const heading = onePlot ? t('dose.perTank') : t('dose.inAll');
  const waterL = onePlot
    ? plan.tankL
    : overPlots(plan.plots.map(({ plot, waterLHa }) => [waterLHa, plot.areaHa]));

  const water = {
    key: 'water',
    name: t('dose.water'),
    rate: measureRange(
      format,
      'waterRate',
      plan.plots.map(({ waterLHa }) => waterLHa),
    ),
    amount: waterL > 0 ? waterText(format, waterL) : MISSING,
  };
  const products = plan.lines.map((line) => {
    const onPlots = productsOfLine(plan, line);
    const total = overPlots(onPlots.map(({ perHa, areaHa }) => [perHa, areaHa])) || null;
    return {
      key: line.key,
      name: rowName(line, plan, t),
      rate: doseRange(
        format,
        unitOf(line),
        onPlots.map(({ perHa }) => perHa),
      ),
      amount: pouredText(format, onePlot ? perTank(onPlots[0], plan.tankL) : total, unitOf(line)),
    };
  });

  return (
    <View style={styles.table}>
      <View aria-hidden style={styles.row}>
        <Words variant="caption" style={styles.name}>
          {t('dose.plotCount', { count: plan.sites.length })}
        </Words>
        <Words variant="caption">{heading}</Words>
      </View>
      {[water, ...products].map(({ key, name, rate, amount }) => (
        <View
          key={key}
          accessible
          aria-label={`${name}: ${rate}. ${heading}: ${amount}`}
          style={styles.row}
        >
          <Words variant="label" style={styles.name}>
            {name}
          </Words>
          <Words variant="heading" style={styles.rate}>
            {rate}
          </Words>
          <Words variant="heading" style={styles.amount}>
            {amount}
          </Words>
        </View>
      ))}
    </View>
  );
}

export default memo(DoseResult);

const styles = StyleSheet.create({
  table: { gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1, minWidth: '28%' },
  rate: { flexShrink: 1, textAlign: 'right' },
  amount: { minWidth: '20%', textAlign: 'right' },
});
