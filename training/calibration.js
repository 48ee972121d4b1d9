// Sets how sure the model may be, on photos whose source was left out of the networks and the classifier.
import assert from 'node:assert/strict';
import { groups, range, sum } from 'd3-array';
import { rankCandidates } from '../backend/services/diagnosis/rankCandidates.js';
import { SURE_FROM, verdictOf } from '../core/diagnosis/verdict.js';

const LEAST_SURE = 1 / 6;
const LEAST_RIGHT_WHEN_SURE = 0.85;
/** An assumption: this share of a grower's photos shows something that was not taught on enough photos. */
const UNTAUGHT_SHARE = 1 / 3;
const TEMPERATURES = range(50, 300, 5).map((hundredths) => hundredths / 100);

const isSure = ({ candidates }) => candidates[0]?.probability >= SURE_FROM;
const isRight = ({ candidates, className }) => candidates[0]?.disease === className;
const isAmongThree = ({ candidates, className }) =>
  candidates.some(({ disease }) => disease === className);

const weightOf = (answers) => sum(answers, ({ weight = 1 }) => weight);
const shareOf = (answers, test) => weightOf(answers.filter(test)) / weightOf(answers);

/** Only the crop is given, which is the hardest case. */
const answersTo = (photos, temperature) =>
  photos.map((photo) => ({
    ...photo,
    ...rankCandidates(photo.scores, { crop: photo.crop_group }, { temperature }),
  }));

/** Gives the photos weights, so that untaught ones have their share and each source an equal part of it. */
export function mixAsOnAFarm(photos) {
  const weighing = (total, some) =>
    some.map((photo) => ({ ...photo, weight: total / some.length }));
  const taught = photos.filter((photo) => photo.taught);
  const untaught = photos.filter((photo) => !photo.taught);
  const bySource = groups(untaught, ({ source }) => source);
  return [
    ...weighing(1 - UNTAUGHT_SHARE, taught),
    ...bySource.flatMap(([, ofSource]) => weighing(UNTAUGHT_SHARE / bySource.length, ofSource)),
  ];
}

/** A higher temperature is more cautious. This is the highest at which enough answers are still sure. */
export function fitTemperature(photos) {
  const temperature = TEMPERATURES.findLast(
    (tried) => shareOf(answersTo(photos, tried), isSure) >= LEAST_SURE,
  );
  assert(temperature, 'Too few answers are sure at any temperature, so no model was written.');
  return temperature;
}

export function assertRightWhenSure(photos, temperature) {
  const rightWhenSure = shareOf(answersTo(photos, temperature).filter(isSure), isRight);
  assert(
    rightWhenSure >= LEAST_RIGHT_WHEN_SURE,
    'Too many sure answers are wrong, so no model was written.',
  );
}

/** One row of the model card's table. */
export function figuresOf(photos, temperature) {
  const answers = answersTo(photos, temperature);
  const sure = answers.filter(isSure);
  const percent = (some, test) => (some.length ? Math.round(100 * shareOf(some, test)) : null);
  return {
    photos: answers.length,
    'first %': percent(answers, isRight),
    'among three %': percent(answers, isAmongThree),
    'no plant %': percent(answers, ({ plant }) => !plant),
    'uncertain %': percent(answers, (answer) => verdictOf(answer) === 'uncertain'),
    sure: sure.length,
    'sure %': percent(answers, isSure),
    'right when sure %': percent(sure, isRight),
  };
}
