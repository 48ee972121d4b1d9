import { productText } from '@leafwall/core/units/product.js';

function keyOf({ kind, value, allowed }) {
  if (kind === 'sprays' && !allowed) return 'spraysNoLimit';
  if (kind === 'interval' && value === Infinity) return 'intervalFirst';
  return kind;
}

/** One of `seasonLimits` as a sentence. */
export function limitText(limit, { t, format }) {
  const { kind, entry, group, value, allowed } = limit;
  const write = {
    amount: (perHa) => productText(format, perHa, entry.unit, 'perArea'),
    copper: (perHa) => productText(format, perHa, 'kg', 'perArea'),
    water: (waterLHa) => format.measure('waterRate', waterLHa),
    interval: (count) => t('operations.days', { count }),
  };
  const text = write[kind] ?? String;
  return t(`products.limit.${keyOf(limit)}`, {
    name: entry?.name ?? t('tankSheet.unnamed'),
    group,
    value: text(value),
    allowed: text(allowed),
  });
}
