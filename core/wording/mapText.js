import { prescriptionTotals } from '../maps/rateZones.js';
import { newestCaptureFirst } from '../records/newestCaptureFirst.js';
import { labelDoseText, productText, productTexts } from '../units/product.js';
import { fromMetric, QUANTITIES } from '../units/quantities.js';
import { roundDown } from '../units/roundDown.js';

// A map's figures as text, so that the Maps tab and the report always agree.

export const mapSourceText = ({ basis, firstDay, lastDay }, t, format) =>
  t(firstDay === lastDay ? 'mapping.scansOfDay' : 'mapping.scansOfDays', {
    scans: basis.scanIds.length,
    first: format.day(firstDay),
    last: format.day(lastDay),
  });

const MOST_NAMED_SCANS = 5;

/** One of `warningsNow`. A scan is named by its label, or else by when it was taken. */
export function warningText({ code, scans }, { t, format, plot }) {
  const names = [...scans]
    .sort(newestCaptureFirst)
    .slice(0, MOST_NAMED_SCANS)
    .map(({ label, capturedAt }) => label ?? format.dateTime(capturedAt, plot.timeZone, 'short'));
  if (scans.length > MOST_NAMED_SCANS) names.push(`+${scans.length - MOST_NAMED_SCANS}`);
  return t(`mapping.warning.${code}`, { scans: names.join('; ') });
}

/** "LAI", or "TRV (m³/ha)". */
export function variableText({ variable }, format) {
  const unit = format.unit(variable);
  return variable.toUpperCase() + (unit && ` (${unit})`);
}

/** A zone's rate of spray mix. It carries the product, so it is cut short as the product is. */
function mixRateText(format, waterLHa) {
  const { digits } = QUANTITIES.waterRate[format.units];
  const figure = roundDown(fromMetric('waterRate', waterLHa, format.units), digits);
  return `${format.plain(figure, digits)} ${format.unit('waterRate')}`;
}

/** One row a zone, the greatest first. A prescription's rows also have a name and rates. */
export function legendRows({ zones, variable, spray }, t, format) {
  const plotHa = zones.reduce((sum, zone) => sum + zone.areaHa, 0);
  const doses = zones.map((zone) => zone.productPerHa);
  const doseTexts = productTexts(format, doses, spray?.productUnit, 'perArea');
  const ratesOf = ({ zone, waterLHa, capped, heldBy = capped && 'label' }, position) => ({
    name: zones.length > 1 ? t(`mapping.zone.${zone}`) : t('mapping.wholePlot'),
    product: doseTexts[position],
    water: mixRateText(format, waterLHa),
    note: heldBy ? t(`mapping.heldBy.${heldBy}`) : null,
  });
  const rows = zones.map((zone, position) => ({
    index: zone.index,
    range: `${format.figure(variable, zone.from)}–${format.figure(variable, zone.to)}`,
    area: format.measure('area', zone.areaHa),
    share: format.measure('percent', (100 * zone.areaHa) / plotHa),
    ...(spray && ratesOf(zone, position)),
  }));
  return rows.reverse();
}

/** What to mix and what the whole plot takes, as `{ name, value }`. */
export function prescriptionFacts(map, t, format) {
  const { spray, meanTrvM3Ha, meanLwaM2Ha } = map;
  const doseBasis = spray.product?.basis ?? 'area';
  const totals = prescriptionTotals(map);
  const product = (amount, basis) => productText(format, amount, spray.productUnit, basis);
  const saving = `${product(totals.productSaved)} (${format.measure('percent', totals.savedPercent)})`;
  const facts = {
    concentration: product(totals.productPer100L, 'perMix'),
    totalProduct: product(totals.product),
    totalWater: format.measure('water', totals.waterL),
    // A strength names no amount for a hectare to compare with.
    saving: doseBasis !== 'concentration' && totals.savedPercent >= 1 && saving,
    labelDose: spray.product
      ? labelDoseText(format, spray.product)
      : product(spray.labelDosePerHa, 'perArea'),
    sprayer: t(`terms.sprayer.${spray.sprayerType}`),
    meanTrv: format.measure('trv', meanTrvM3Ha),
    meanLwa: doseBasis === 'leafWall' && format.measure('lwa', meanLwaM2Ha),
  };
  return Object.entries(facts)
    .filter(([, value]) => value)
    .map(([fact, value]) => ({ name: t(`mapping.fact.${fact}`), value }));
}
