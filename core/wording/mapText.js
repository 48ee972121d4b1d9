import { prescriptionTotals } from '../maps/rateZones.js';
import { productText } from '../units/product.js';
import { fromMetric, QUANTITIES } from '../units/quantities.js';
import { roundDown } from '../units/roundDown.js';

// A map's figures as text, so that the Maps tab and the report always agree.

export const mapSourceText = ({ basis, firstDay, lastDay }, t, format) =>
  t(firstDay === lastDay ? 'mapping.scansOfDay' : 'mapping.scansOfDays', {
    scans: basis.scanIds.length,
    first: format.day(firstDay),
    last: format.day(lastDay),
  });

/** "LAI", or "TRV (m³/ha)". */
export function variableText({ variable }, format) {
  const unit = format.unit(variable);
  return variable.toUpperCase() + (unit && ` (${unit})`);
}

/** A zone's rate of spray mix. It carries the product, so it is cut short as the product is. */
function mixRateText(format, waterLHa) {
  const { digits } = QUANTITIES.waterRate[format.units];
  const figure = roundDown(fromMetric('waterRate', waterLHa, format.units), digits);
  return `${format.number(figure, digits)} ${format.unit('waterRate')}`;
}

/** One row a zone, the greatest first. A prescription's rows also have a name and rates. */
export function legendRows({ zones, variable, spray }, t, format) {
  const plotHa = zones.reduce((sum, zone) => sum + zone.areaHa, 0);
  const ratesOf = (zone) => ({
    name: t(`mapping.zone.${zone.zone}`),
    product: productText(format, zone.productPerHa, spray.productUnit, 'perArea'),
    water: mixRateText(format, zone.waterLHa),
    capped: zone.capped,
  });
  const rows = zones.map((zone) => ({
    index: zone.index,
    range: `${format.figure(variable, zone.from)}–${format.figure(variable, zone.to)}`,
    area: format.measure('area', zone.areaHa),
    share: format.measure('percent', (100 * zone.areaHa) / plotHa),
    ...(spray && ratesOf(zone)),
  }));
  return rows.reverse();
}

/** What to mix and what the whole plot takes, as `{ name, value }`. */
export function prescriptionFacts(map, t, format) {
  const { spray, meanTrvM3Ha } = map;
  const totals = prescriptionTotals(map);
  const product = (amount, basis) => productText(format, amount, spray.productUnit, basis);
  const facts = {
    concentration: product(totals.productPer100L, 'perMix'),
    totalProduct: product(totals.product),
    totalWater: format.measure('water', totals.waterL),
    saving: `${product(totals.productSaved)} (${format.measure('percent', totals.savedPercent)})`,
    labelDose: product(spray.labelDosePerHa, 'perArea'),
    sprayer: t(`terms.sprayer.${spray.sprayerType}`),
    meanTrv: format.measure('trv', meanTrvM3Ha),
  };
  return Object.entries(facts).map(([fact, value]) => ({ name: t(`mapping.fact.${fact}`), value }));
}
