import { productText } from '@leafwall/core/units/product.js';
import { useTranslation } from 'react-i18next';
import TankFacts from '../../components/content/TankFacts';
import DoseAmountField from '../../components/forms/DoseAmountField';
import Panel from '../../components/layout/Panel';
import NoticeBox from '../../components/status/NoticeBox';
import { useFormat } from '../../hooks/useFormat';

export default function MixingPanel({ dose, plot }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { mixPerHa, productUnit, waterLHa, tankL } = dose;
  const ownDose = productText(format, dose.appliedPerHa, productUnit, 'perArea');

  return (
    <Panel icon="beaker-outline" title={t('dose.mixing')}>
      {dose.warnings.map((warning) => (
        <NoticeBox key={warning} tone="caution" message={t(`dose.warning.${warning}`)} />
      ))}
      <DoseAmountField name="appliedPerHa" label={t('dose.applied')} hint={t('dose.appliedHint')} />
      {dose.appliedPerHa !== null && <NoticeBox message={t('dose.ownDose', { dose: ownDose })} />}
      {mixPerHa !== null && tankL !== null && (
        <TankFacts
          productPerHa={mixPerHa}
          productUnit={productUnit}
          waterLHa={waterLHa}
          tankL={tankL}
          areaHa={plot.areaHa}
        />
      )}
    </Panel>
  );
}
