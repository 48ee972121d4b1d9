import { HIGH_RISK, highestRisk, riskBasis, riskLevel } from '@leafwall/core/advice/risk.js';
import { MISSING } from '@leafwall/core/units/createFormat.js';
import { driverText } from '@leafwall/core/wording/driverText.js';
import { caption, dataTable, headed, warning } from './blocks.js';
import { TONES } from './look.js';

const TONE_OF_LEVEL = { low: TONES.good, moderate: TONES.caution, high: TONES.danger };

const riskOn = (model, day) => model.days.find((risk) => risk.day === day);

function indexCell({ index }, format) {
  if (index === null) return MISSING;
  const level = riskLevel(index);
  return { text: format.number(index), bold: level === 'high', ...TONE_OF_LEVEL[level] };
}

function modelRow(model, days, { t, format }) {
  const name = t(`infection.model.${model.id}`) + (model.experimental ? ' *' : '');
  if (!model.outOfSeason)
    return [name, ...days.map((day) => indexCell(riskOn(model, day), format))];
  const note = { text: t('report.risk.outOfSeason'), style: 'caption', colSpan: days.length };
  return [name, note, ...days.slice(1).map(() => '')];
}

/** Why each model that reaches a high risk does so, on its worst day. */
function peakNotes(models, days, { t, format }) {
  const peaks = models.map((model) => highestRisk([model], days));
  return peaks
    .filter((peak) => peak?.index >= HIGH_RISK)
    .map(({ model, day }) => {
      const lead = `${t(`infection.model.${model.id}`)}, ${format.day(day, 'withWeekday')}. `;
      const drivers = riskOn(model, day).drivers.map((driver) => driverText(driver, t, format));
      return { text: [{ text: lead, bold: true }, drivers.join(' ')], margin: [0, 4, 0, 0] };
    });
}

/** The stored forecast from today on. One made for another crop or place is never shown. */
export function riskSection(risks, report) {
  const { plot, today, t, format } = report;
  const title = t('report.section.risk');
  const models = risks?.basis === riskBasis(plot) ? risks.models : [];
  const forecastDays = new Set(models.flatMap((model) => model.days.map(({ day }) => day)));
  const days = [...forecastDays].filter((day) => day >= today);
  if (days.length === 0) {
    const dormant = models.length > 0 && models.every((model) => model.outOfSeason);
    return headed(title, caption(t(dormant ? 'report.risk.outOfSeason' : 'report.risk.none')));
  }

  const columns = [
    { title: t('report.risk.model'), width: 130 },
    ...days.map((day) => ({
      title: `${format.day(day, 'weekday')}\n${format.day(day, 'short')}`,
      alignment: 'center',
    })),
  ];
  const notes = [
    t('report.risk.scale', { fetched: format.dateTime(risks.fetchedAt, plot.timeZone) }),
    models.some((model) => model.experimental) && t('report.risk.experimental'),
    risks.credit && t('report.risk.credit', risks.credit),
  ];
  return headed(
    title,
    dataTable(
      columns,
      models.map((model) => modelRow(model, days, report)),
    ),
    caption(notes.filter(Boolean).join(' ')),
    peakNotes(models, days, report),
    risks.sample ? warning(t('report.risk.sample')) : [],
  );
}
