import { advisedSpeeds } from '../spraying/driving.js';
import { jobHours } from '../spraying/jobHours.js';
import { goodFlows } from '../spraying/nozzles.js';
import { sprayerSettings } from '../spraying/sprayerSettings.js';
import { roundUp } from '../units/roundDown.js';

/** The size stamped on an ISO nozzle, which tells its two purples apart. */
const ISO_SIZES = {
  lilac: '005',
  pink: '0075',
  orange: '01',
  green: '015',
  yellow: '02',
  violet: '025',
  blue: '03',
  red: '04',
  brown: '05',
  grey: '06',
  white: '08',
};
const MINUTES_STEP = 5;

export const colourText = (series, colour, t) =>
  [t(`tankSheet.colour.${colour}`), series === 'iso' && ISO_SIZES[colour]]
    .filter(Boolean)
    .join(' ');

const nozzleText = ({ series, colour }, t) =>
  colour ? `${series.toUpperCase()} ${colourText(series, colour, t)}` : null;

/** What one minute's jug should hold. */
export function jugText(newLMin, format) {
  const { min, max } = goodFlows(newLMin);
  return `${format.figure('jug', min)}–${format.measure('jug', max)}`;
}

export function durationText(hours, t) {
  const total = MINUTES_STEP * roundUp((hours * 60) / MINUTES_STEP, 0);
  const [whole, minutes] = [Math.floor(total / 60), total % 60];
  return [
    whole && t('tankSheet.hours', { hours: whole }),
    minutes && t('tankSheet.minutes', { minutes }),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Gives a `setting` to each of one job's sprays that has a `plot` and a `savedSprayer`. */
export function withSettings(sprays) {
  const known = sprays.filter(({ savedSprayer }) => savedSprayer);
  const settings = sprayerSettings(known.map((one) => ({ ...one, sprayer: one.savedSprayer })));
  const bySpray = new Map(known.map((spray, index) => [spray, settings[index]]));
  return sprays.map((spray) => ({ ...spray, setting: bySpray.get(spray) ?? null }));
}

/** The hours that the sprays of one mix take, or null unless all use the same saved sprayer. */
export function mixHours(sprays) {
  const [{ savedSprayer }] = sprays;
  if (!savedSprayer || sprays.some((one) => one.savedSprayer?.id !== savedSprayer.id)) return null;
  const plots = sprays.map(({ plot, treatedAreaHa, waterLHa, setting }) => ({
    ...plot,
    areaHa: treatedAreaHa,
    waterLHa,
    speedKmH: setting.speedKmH,
  }));
  return jobHours(savedSprayer, plots);
}

function settingRows({ setting, savedSprayer, plot }, { t, format }) {
  const { speedKmH, nozzle, pressureBar, totalLMin, nozzleLMin, betweenTrees, fault } = setting;
  const { nozzleCount, rowsPerPass } = savedSprayer;
  const { most } = advisedSpeeds(plot);
  const share = format.measure('percent', 100 * setting.openShare);
  const nozzles = [nozzleCount, nozzle && nozzleText(nozzle, t)].filter(Boolean).join(' × ');
  const values = {
    speed: format.measure('speed', speedKmH),
    advisedSpeed: speedKmH > most && format.measure('speed', most),
    pressure: pressureBar && format.measure('pressure', pressureBar),
    nozzles: fault ? t(`tankSheet.nozzleFault.${fault}`) : nozzles,
    rowsPerPass: rowsPerPass !== 1 && format.plain(rowsPerPass),
    betweenTrees: betweenTrees && t(`tankSheet.betweenTrees.${betweenTrees}`, { share }),
    totalFlow: format.measure('flow', totalLMin),
    nozzleFlow: nozzleLMin && format.measure('flow', nozzleLMin),
    jug: nozzleLMin && !fault && jugText(nozzleLMin, format),
  };
  return Object.entries(values)
    .filter(([, value]) => value)
    .map(([row, value]) => ({ name: t(`tankSheet.setting.${row}`), value }));
}

/** Sprays that went `withSettings`, in one list for each different setting. */
export function groupedBySetting(sprays) {
  const groups = new Map();
  for (const spray of sprays.filter(({ setting }) => setting)) {
    const key = JSON.stringify([spray.savedSprayer.id, spray.setting]);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(spray);
  }
  return [...groups.values()];
}

/** One such `group` as `{ heading, rows }`. It names its plots unless it holds all the `sprays`. */
export function settingSection(group, sprays, wording) {
  const plots = group.map(({ plot }) => plot.name).join(', ');
  const key = group.length === sprays.length ? 'tankSheet.driving' : 'tankSheet.drivingIn';
  return { heading: wording.t(key, { plots }), rows: settingRows(group[0], wording) };
}
