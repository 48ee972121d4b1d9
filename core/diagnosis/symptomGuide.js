import { SPECIES_BY_CROP } from '../records/enums.js';
import { coverageOf, isHealthy } from './coverage.js';

const { vine: GRAPE, olive: OLIVE, fruit: FRUIT, citrus: CITRUS } = SPECIES_BY_CROP;
const POME = ['apple', 'pear'];
const STONE = FRUIT.filter((species) => !POME.includes(species));

const entry = (disease, hosts, ...organs) => ({ disease, hosts, organs });

// What to look for where the model cannot help. Each text is `diseases.<disease>.on.<organ>`.
export const SYMPTOM_GUIDE = [
  entry('grape__downy_mildew', GRAPE, 'flower', 'fruit'),
  entry('grape__powdery_mildew', GRAPE, 'flower', 'fruit', 'branch'),
  entry('grape__botrytis', GRAPE, 'flower', 'fruit'),
  entry('grape__black_rot', GRAPE, 'fruit'),
  entry('grape__phomopsis', GRAPE, 'branch'),
  entry('grape__yellows', GRAPE, 'branch'),
  entry('grape__esca', GRAPE, 'trunk'),
  entry('grape__eutypa', GRAPE, 'trunk'),
  entry('grape__crown_gall', GRAPE, 'trunk'),

  entry('olive__peacock_spot', OLIVE, 'leaf'),
  entry('olive__cercospora', OLIVE, 'leaf'),
  entry('olive__xylella', OLIVE, 'leaf'),
  entry('olive__fruit_fly', OLIVE, 'fruit'),
  entry('olive__moth', OLIVE, 'flower', 'fruit'),
  entry('olive__anthracnose', OLIVE, 'flower', 'fruit'),
  entry('olive__psyllid', OLIVE, 'flower'),
  entry('olive__knot', OLIVE, 'branch', 'trunk'),
  entry('olive__verticillium', OLIVE, 'branch'),
  entry('olive__black_scale', OLIVE, 'branch'),
  entry('olive__wood_decay', OLIVE, 'trunk'),

  entry('peach__leaf_curl', ['peach', 'almond'], 'leaf'),
  entry('stone__shot_hole', STONE, 'leaf', 'fruit'),
  entry('apple__scab', ['apple'], 'fruit'),
  entry('pear__scab', ['pear'], 'leaf', 'fruit'),
  entry('pome__fire_blight', POME, 'leaf', 'flower', 'branch'),
  entry('apple__powdery_mildew', ['apple'], 'flower'),
  entry('fruit__brown_rot', FRUIT, 'flower', 'fruit', 'branch'),
  entry('pome__codling_moth', POME, 'fruit'),
  entry('pome__canker', POME, 'branch', 'trunk'),
  entry('stone__bacterial_canker', STONE, 'flower', 'branch', 'trunk'),
  entry('fruit__collar_rot', [...FRUIT, ...OLIVE], 'trunk'),

  entry('citrus__postbloom_drop', CITRUS, 'flower'),
  entry('citrus__flower_moth', CITRUS, 'flower'),
  entry('citrus__mal_secco', CITRUS, 'branch'),
  entry('citrus__canker', CITRUS, 'branch'),
  entry('citrus__gummosis', CITRUS, 'trunk'),
  entry('citrus__psorosis', CITRUS, 'trunk'),

  entry('mango__anthracnose', ['mango'], 'leaf', 'flower', 'fruit'),
  entry('mango__powdery_mildew', ['mango'], 'leaf', 'flower'),
  entry('guava__rust', ['guava'], 'leaf', 'flower'),
  entry('coffee__berry_disease', ['coffee'], 'flower', 'fruit'),
  entry('coffee__berry_borer', ['coffee'], 'fruit'),
  entry('banana__bacterial_wilt', ['banana'], 'flower', 'fruit'),
  entry('banana__fusarium_wilt', ['banana'], 'branch', 'trunk'),
  entry('coconut__lethal_yellowing', ['coconut'], 'flower', 'fruit'),
  entry('papaya__anthracnose', ['papaya'], 'flower', 'fruit'),
  entry('papaya__ringspot', ['papaya'], 'fruit', 'branch'),
  entry('papaya__foot_rot', ['papaya'], 'trunk'),
  entry('tropical__dieback', ['mango', 'guava', 'coffee'], 'branch', 'trunk'),
];

/** The main diseases and pests that show on this organ of the plot's species, or of any species of its crop. */
export function diseasesToLookFor({ crop, species, organ }) {
  const grown = species ? [species] : SPECIES_BY_CROP[crop];
  return SYMPTOM_GUIDE.filter(
    ({ hosts, organs }) => organs.includes(organ) && hosts.some((host) => grown.includes(host)),
  ).map(({ disease }) => disease);
}

/** What a user can pick as their own diagnosis: what the model was taught here, and the guide's entries. */
export const diseasesToChooseFrom = (subject) =>
  [...coverageOf(subject).taught, ...diseasesToLookFor(subject)].filter(
    (disease) => !isHealthy(disease),
  );
