// Prints the model card's figures: every photo of `test/` through the path that the functions use.
// Usage: node backend/scripts/evaluateDiseaseModel.js PHOTO_FOLDER [MODEL_FOLDER]
import { coverageOf, isHealthy } from '@leafwall/core/diagnosis/coverage.js';
import { SURE_FROM, verdictOf } from '@leafwall/core/diagnosis/verdict.js';
import { group as groupBy, groups, mean } from 'd3-array';
import { loadIdentifier, SHIPPED_MODEL_FOLDER } from '../services/diagnosis/identifier.js';
import { calibrationError } from './photos/calibrationError.js';
import { HARDSHIPS } from './photos/hardships.js';
import { labelledPhotos } from './photos/labelledPhotos.js';

const SETS = {
  field: ({ setting }) => setting === 'field',
  lab: ({ setting }) => setting === 'lab',
  plantdoc: ({ source }) => source === 'plantdoc',
};

const percent = (answers, score) => `${(100 * mean(answers, score)).toFixed(1)}%`;
const counted = (answers, test) =>
  `${percent(answers, test)} (${answers.filter(test).length} of ${answers.length})`;

const firstRight = ({ disease, candidates }) => candidates[0]?.disease === disease;
const amongThree = ({ disease, candidates }) =>
  candidates.some((candidate) => candidate.disease === disease);
const byChance =
  (guesses) =>
  ({ subject }) =>
    guesses / coverageOf(subject).diseases.length;
const rejected = ({ plant }) => !plant;
const uncertain = (answer) => verdictOf(answer) === 'uncertain';
const calledHealthy = (answer) => verdictOf(answer) === 'healthy';
const sure = ({ candidates }) => candidates[0]?.probability >= SURE_FROM;
const surelyHealthy = (answer) => calledHealthy(answer) && sure(answer);

function accuracyRows(set, answers) {
  return [['all', answers], ...groups(answers, ({ group }) => group)].map(([crop, ofCrop]) => ({
    set,
    crop,
    photos: ofCrop.length,
    first: percent(ofCrop, firstRight),
    amongThree: percent(ofCrop, amongThree),
    sure: percent(ofCrop, sure),
    rightWhenSure: counted(ofCrop.filter(sure), firstRight),
    chance: `${percent(ofCrop, byChance(1))} / ${percent(ofCrop, byChance(3))}`,
  }));
}

const [photoFolder, modelFolder = SHIPPED_MODEL_FOLDER] = process.argv.slice(2);
const { identify } = await loadIdentifier(modelFolder);
const answers = [];
for (const photo of await labelledPhotos(photoFolder)) {
  if (photo.split !== 'test') continue;
  const bytes = await photo.read();
  answers.push({ ...photo, bytes, ...(await identify(bytes, photo.subject)) });
}

const nonPlants = answers.filter(({ group }) => group === 'none');
const plants = answers.filter(({ group }) => group !== 'none');
const sick = plants.filter(({ disease }) => !isHealthy(disease));
const stated = plants
  .filter(({ plant }) => plant)
  .map((answer) => ({ ...answer.candidates[0], right: firstRight(answer) }));
console.table(
  Object.entries(SETS).flatMap(([set, isIn]) => accuracyRows(set, plants.filter(isIn))),
);
console.table({
  'Non-plants rejected': counted(nonPlants, rejected),
  'Plants wrongly rejected': counted(plants, rejected),
  'Plants marked uncertain': counted(plants, uncertain),
  'Sick plants called healthy at 0.7 or more': counted(sick, surelyHealthy),
  'Expected calibration error': calibrationError(stated).toFixed(3),
});

const inFieldByDisease = groupBy(plants.filter(SETS.field), ({ disease }) => disease);
const neighboursOf = ({ species }) => inFieldByDisease.get(`${species}__healthy`);
const sickInField = sick.filter((photo) => SETS.field(photo) && neighboursOf(photo));

async function answersUnder(hardship) {
  const harder = [];
  for (const [index, photo] of sickInField.entries()) {
    const healthy = neighboursOf(photo);
    const four = [0, 1, 2, 3].map((offset) => healthy[(index + offset) % healthy.length].bytes);
    const bytes = await hardship(photo.bytes, four);
    harder.push({ ...photo, ...(await identify(bytes, photo.subject)) });
  }
  return harder;
}

const hardshipRow = (name, ofHardship) => ({
  sickFieldPhotos: name,
  first: percent(ofHardship, firstRight),
  uncertain: percent(ofHardship, uncertain),
  'healthy at 0.7 or more': counted(ofHardship, surelyHealthy),
});

const rows = [hardshipRow('unchanged', sickInField)];
for (const [name, hardship] of Object.entries(HARDSHIPS)) {
  rows.push(hardshipRow(name, await answersUnder(hardship)));
}
console.table(rows);
