import { verdictOf } from '@leafwall/core/diagnosis/verdict.js';
import pMap from 'p-map';
import { openPhoto } from '../../openPhoto.js';
import { caption, dataTable, factTable, hasLongNote, note, stackOf } from './blocks.js';
import { COLOURS, TONES } from './look.js';
import { positionText } from './texts.js';

const PHOTO = { width: 120, height: 90 };
/** About 220 dots an inch. */
const PIXELS_PER_POINT = 3;
const PHOTOS_AT_ONCE = 8;

/** Only a photo that was identified is known to be an image. A lost one does not stop the report. */
async function photoCell({ status, photoKey }, { media, t }) {
  const photo = status === 'identified' && (await media.read(photoKey).catch(() => null));
  if (!photo) return caption(t('report.observations.noPhoto'), 0);
  const image = await openPhoto(photo)
    .resize(PHOTO.width * PIXELS_PER_POINT, PHOTO.height * PIXELS_PER_POINT, {
      fit: 'contain',
      background: COLOURS.tint,
    })
    .jpeg()
    .toBuffer();
  return { image: `data:image/jpeg;base64,${image.toString('base64')}`, ...PHOTO };
}

function findingCell(observation, { plot, t, format }) {
  const { capturedAt, organ, location, locationSource, ownDiagnosis, notes } = observation;
  const when = format.dateTime(capturedAt, plot.timeZone);
  const located = locationSource !== 'centroid';
  const confirmed =
    observation.confirmedDisease && t(`diseases.${observation.confirmedDisease}.name`);
  const diagnosis = [confirmed, ownDiagnosis].filter(Boolean).join('; ');
  return stackOf(
    { text: `${when} · ${t(`terms.organ.${organ}`)}`, bold: true },
    caption(located ? positionText(location) : t('report.observations.noPosition'), [0, 1, 0, 4]),
    diagnosis && t('report.observations.ownDiagnosis', { ownDiagnosis: diagnosis }),
    notes && note(notes),
  );
}

function candidatesCell(observation, { t, format }) {
  if (observation.status !== 'identified') return t('report.observations.verdict.unranked');
  const verdict = verdictOf(observation);
  const candidates = observation.candidates.map(({ disease, probability }) => ({
    name: t(`diseases.${disease}.name`),
    value: format.measure('percent', 100 * probability, 1),
  }));
  const isClear = verdict === 'healthy' || verdict === 'diseased';
  const remark = (text) => ({ text, color: TONES.caution.color, margin: [0, 4, 0, 0] });
  return stackOf(
    candidates.length > 0 && { ...factTable(candidates), margin: [-4, -3.5, -4, 0] },
    !isClear && remark(t(`report.observations.verdict.${verdict}`)),
    candidates.length > 0 && observation.gap && remark(t('report.observations.untaught')),
  );
}

export async function observationSection(observations, report) {
  const { t } = report;
  const columns = [
    { title: t('report.observations.photo'), width: PHOTO.width },
    { title: t('report.observations.finding'), width: 205 },
    { title: t('report.observations.candidates') },
  ];
  const rowOf = async (observation) => [
    await photoCell(observation, report),
    findingCell(observation, report),
    candidatesCell(observation, report),
  ];
  const rows = await pMap(observations.toReversed(), rowOf, { concurrency: PHOTOS_AT_ONCE });
  return [
    dataTable(columns, rows, {
      heading: t('report.section.observations'),
      hasTallRows: observations.some(hasLongNote),
    }),
    caption(t('report.observations.method')),
  ];
}
