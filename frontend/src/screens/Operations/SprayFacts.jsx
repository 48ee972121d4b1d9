import { productText } from '@leafwall/core/units/product.js';
import { useTranslation } from 'react-i18next';
import FactRow from '../../components/content/FactRow';
import TankFacts from '../../components/content/TankFacts';
import Panel from '../../components/layout/Panel';
import { useFormat } from '../../hooks/useFormat';

export default function SprayFacts({ spray }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { waterLHa, tankL, treatedAreaHa } = spray;
  const fact = (field, value) => <FactRow name={t(`operations.field.${field}`)} value={value} />;
  const interval = (key, count) => (count === null ? t('operations.notKnown') : t(key, { count }));
  const dose = (product, field) => productText(format, product[field], product.unit, 'perArea');

  return (
    <>
      {spray.products.map((product, index) => (
        <Panel
          key={index}
          icon="flask-outline"
          title={product.name ?? t('operations.product', { number: index + 1 })}
        >
          {fact('dosePerHa', dose(product, 'dosePerHa'))}
          {fact('labelDosePerHa', dose(product, 'labelDosePerHa'))}
          {[product.dosePerHa, waterLHa, tankL, treatedAreaHa].every(Number.isFinite) && (
            <TankFacts
              productPerHa={product.dosePerHa}
              productUnit={product.unit}
              waterLHa={waterLHa}
              tankL={tankL}
              areaHa={treatedAreaHa}
            />
          )}
          {fact('authorisationNumber', product.authorisationNumber)}
          {fact('reentryHours', interval('operations.hours', product.reentryHours))}
          {fact('preHarvestDays', interval('operations.days', product.preHarvestDays))}
        </Panel>
      ))}
      {fact('target', spray.target)}
      {fact('waterLHa', format.measure('waterRate', waterLHa))}
      {fact('treatedAreaHa', format.measure('area', treatedAreaHa))}
      {fact('startTime', spray.startTime)}
      {fact('endTime', spray.endTime)}
      {fact('bbchStage', spray.bbchStage)}
      {fact('eppoCode', spray.eppoCode)}
      {fact('operator', spray.operator)}
    </>
  );
}
