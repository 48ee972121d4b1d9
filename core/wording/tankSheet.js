import { tankMixes } from '../spraying/tankMix.js';
import { pouredText } from '../units/product.js';
import { fromMetric } from '../units/quantities.js';
import { roundUp } from '../units/roundDown.js';
import { groupedBySetting, settingSection, withSettings } from './sprayerSettingText.js';
import { tankSheetSettings } from './tankSheetSettings.js';

/** Under this many litres or gallons a whole number would misstate the strength of the mix. */
const SMALL_VOLUME = 100;

export function waterText(format, waterL) {
  const volume = fromMetric('water', waterL, format.units);
  const digits = volume < SMALL_VOLUME ? 1 : 0;
  return `${format.plain(roundUp(volume, digits), digits)} ${format.unit('water')}`;
}

const pouredRows = ({ products }, { t, format }) =>
  products.map(({ entry, amount }) => ({
    name: entry.name ?? t('tankSheet.unnamed'),
    value: pouredText(format, amount, entry.unit),
  }));

/** What goes into the full tanks and into the last one of a mix, each as `{ heading, rows }`. */
export function tankSections({ fullTanks, fullTank, lastTank }, wording) {
  const { t, format } = wording;
  const section = (key, load) => ({
    heading: t(key, { count: fullTanks, water: waterText(format, load.waterL) }),
    rows: pouredRows(load, wording).map(({ name, value }, index, rows) => ({
      name: rows.length > 1 ? `${index + 1}. ${name}` : name,
      value,
    })),
  });
  return [
    fullTanks > 0 && section('tankSheet.fullTanks', fullTank),
    lastTank && section(fullTanks > 0 ? 'tankSheet.lastTank' : 'tankSheet.onlyTank', lastTank),
  ].filter(Boolean);
}

export function totalSection({ sprays, total }, wording) {
  const { t, format } = wording;
  const areaHa = sprays.reduce((sum, { treatedAreaHa }) => sum + treatedAreaHa, 0);
  return {
    heading: t('tankSheet.total', {
      area: format.measure('area', areaHa),
      water: waterText(format, total.waterL),
    }),
    rows: pouredRows(total, wording),
  };
}

const plotSection = ({ sprays }, { t, format }) => ({
  heading: t('tankSheet.plots'),
  rows: sprays.map(({ plot, treatedAreaHa, waterLHa }) => ({
    name: plot.name,
    value: `${format.measure('area', treatedAreaHa)}, ${format.measure('waterRate', waterLHa)}`,
  })),
});

/**
 * The driver's sheet in words, the same for the screen, the text and the PDF. `sprays` are
 * operations that `canBeMixed`, each with its `plot` and any `savedSprayer`. A mix has a `title`,
 * its `sprays`, and two lists of `{ heading, rows }`: `tanks`, and `details` for the settings, plots
 * and totals.
 */
export function tankSheet(sprays, wording) {
  const { t, format } = wording;
  const mixes = tankMixes(withSettings(sprays));
  const [first] = sprays;
  return {
    title: t('tankSheet.title', { day: format.day(first.doneOn ?? first.plannedFor) }),
    method: t('tankSheet.method'),
    mixes: mixes.map((mix, index) => {
      const plots = mix.sprays.map(({ plot }) => plot.name).join(', ');
      const numbers = { number: index + 1, mixes: mixes.length };
      return {
        title: mixes.length > 1 ? t('tankSheet.mix', { ...numbers, plots }) : null,
        sprays: mix.sprays,
        tanks: tankSections(mix, wording),
        details: [
          tankSheetSettings(mix.sprays, wording),
          ...groupedBySetting(mix.sprays).map((group) =>
            settingSection(group, mix.sprays, wording),
          ),
          plotSection(mix, wording),
          totalSection(mix, wording),
        ],
      };
    }),
  };
}

/** The sheet as a message. */
export function tankSheetText({ title, method, mixes }) {
  const paragraph = ({ heading, rows }) =>
    [heading, ...rows.map(({ name, value }) => `${name}: ${value}`)].join('\n');
  const ofMix = (mix) => [mix.title, ...[...mix.tanks, ...mix.details].map(paragraph)];
  return [title, method, ...mixes.flatMap(ofMix)].filter(Boolean).join('\n\n');
}
