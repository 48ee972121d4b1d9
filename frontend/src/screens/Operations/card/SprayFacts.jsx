import { plotOfWork, totalAmount } from '@leafwall/core/spraying/sprayRecord.js';
import { targetText } from '@leafwall/core/spraying/targets.js';
import { labelDoseText, productText } from '@leafwall/core/units/product.js';
import { useTranslation } from 'react-i18next';
import FactRow from '../../../components/content/FactRow';
import Panel from '../../../components/layout/Panel';
import { useFormat } from '../../../hooks/useFormat';
import { cropText } from '../../Plots/cropText';
import { sprayerText } from '../sprayerText';

export default function SprayFacts({ spray, plot }) {
  const { t } = useTranslation();
  const format = useFormat();
  const plotThen = plotOfWork(spray, plot);
  const fact = (field, value) => <FactRow name={t(`operations.field.${field}`)} value={value} />;
  const interval = (key, count) => (count === null ? t('operations.notKnown') : t(key, { count }));

  return (
    <>
      {spray.products.map((product, index) => (
        <Panel
          key={index}
          icon="flask-outline"
          title={product.name ?? t('operations.product', { number: index + 1 })}
        >
          {fact('target', targetText(t, product.target ?? spray.target))}
          {fact('dosePerHa', productText(format, product.dosePerHa, product.unit, 'perArea'))}
          {fact('labelDosePerHa', labelDoseText(format, product))}
          {fact('total', productText(format, totalAmount(product, spray), product.unit))}
          {fact('authorisationNumber', product.authorisationNumber)}
          {fact('reentryHours', interval('operations.hours', product.reentryHours))}
          {fact('preHarvestDays', interval('operations.days', product.preHarvestDays))}
        </Panel>
      ))}
      {spray.products.length === 0 && fact('target', spray.target)}
      {fact('waterLHa', format.measure('waterRate', spray.waterLHa))}
      {fact('treatedAreaHa', format.measure('area', spray.treatedAreaHa))}
      {fact('startTime', format.timeOfDay(spray.startTime))}
      {fact('endTime', format.timeOfDay(spray.endTime))}
      {fact('crop', cropText(plotThen, t))}
      {fact('eppoCode', spray.eppoCode)}
      {fact('bbchStage', spray.bbchStage)}
      {fact('operator', spray.operator)}
      {fact('sprayer', spray.sprayer && sprayerText(spray.sprayer, t))}
    </>
  );
}
