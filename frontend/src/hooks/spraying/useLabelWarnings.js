import { isUnderHalf, labelFaults } from '@leafwall/core/spraying/labelFaults.js';
import { seasonLimits } from '@leafwall/core/spraying/seasonLimits.js';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { limitText } from '../../components/products/limitText';
import { useRecords } from '../data/useRecords';
import { useFormat } from '../useFormat';

/** Gives, as the props of notices, what still stands between a planned spray and its labels. */
export function useLabelWarnings() {
  const { t } = useTranslation();
  const format = useFormat();
  const { records: allBalances } = useRecords('copperBalances');
  const { records: products } = useRecords('products');

  return useCallback(
    (operation, plot, operations) => {
      if (operation.type !== 'spray' || operation.status !== 'planned') return [];

      const ofDoses = operation.products.flatMap((entry) => {
        const warning = (tone, fault) => ({
          tone,
          message: `${entry.name ?? t('dose.product')}: ${t(`products.fault.${fault}`)}`,
        });
        const faults = labelFaults(entry, operation.waterLHa).map((one) => warning('danger', one));
        return isUnderHalf(entry) ? [...faults, warning('caution', 'underHalf')] : faults;
      });

      const copperBalances = allBalances.filter(({ plotId }) => plotId === plot.id);
      const ofSeason = seasonLimits(operation, { plot, operations, copperBalances, products })
        .filter(({ broken }) => broken)
        .map((limit) => ({ tone: 'caution', message: limitText(limit, { t, format }) }));
      return [...ofDoses, ...ofSeason];
    },
    [allBalances, products, format, t],
  );
}
