import { tankMix } from '@leafwall/core/spraying/tankMix.js';
import { productText } from '@leafwall/core/units/product.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import FactRow from './FactRow';

/** Under this many litres a whole number would misstate the strength of the mix. */
const SMALL_VOLUME_L = 100;

/** What to put in each tank to cover `areaHa` with one product. */
export default function TankFacts({ productUnit, ...spray }) {
  const { t } = useTranslation();
  const format = useFormat();
  const mix = tankMix(spray);
  const inWater = (product, waterL) =>
    t('dose.productInWater', {
      product: productText(format, product, productUnit),
      water: format.measure('water', waterL, waterL < SMALL_VOLUME_L ? 1 : undefined),
    });

  return (
    <>
      {mix.fullTanks > 0 && (
        <FactRow
          name={t('dose.fullTanks', { count: mix.fullTanks })}
          value={inWater(mix.productPerTank, spray.tankL)}
        />
      )}
      {mix.lastTank && (
        <FactRow
          name={mix.fullTanks > 0 ? t('dose.lastTank') : t('dose.onlyTank')}
          value={inWater(mix.lastTank.product, mix.lastTank.waterL)}
        />
      )}
      <FactRow
        name={t('dose.total', { area: format.measure('area', spray.areaHa) })}
        value={inWater(mix.totalProduct, mix.totalWaterL)}
      />
      <FactRow
        name={t('dose.concentration')}
        value={productText(format, mix.productPer100L, productUnit, 'perMix')}
      />
    </>
  );
}
