const LEAF = ['leaf'];
const FRUIT = ['fruit'];

const classesOf = (crop, species) => (organs, labels) =>
  labels.map((label) => ({ disease: `${species}__${label}`, crop, species, organs }));

const grape = classesOf('vine', 'grape');
const olive = classesOf('olive', 'olive');
const apple = classesOf('fruit', 'apple');
const cherry = classesOf('fruit', 'cherry');
const peach = classesOf('fruit', 'peach');
const pear = classesOf('fruit', 'pear');
const plum = classesOf('fruit', 'plum');
const citrus = classesOf('citrus', 'citrus');
const banana = classesOf('tropical', 'banana');
const coconut = classesOf('tropical', 'coconut');
const coffee = classesOf('tropical', 'coffee');
const guava = classesOf('tropical', 'guava');
const papaya = classesOf('tropical', 'papaya');

export const ENOUGH_PHOTOS = 30;

const TAUGHT_ON_ENOUGH_PHOTOS = [
  ...grape(LEAF, ['black_rot', 'downy_mildew', 'erineum_mite', 'esca', 'leaf_blight']),
  ...grape(LEAF, ['powdery_mildew', 'healthy']),
  ...apple(LEAF, ['alternaria_leaf_spot', 'brown_spot', 'grey_spot', 'frogeye_leaf_spot']),
  ...apple(LEAF, ['mosaic', 'powdery_mildew', 'rust', 'scab', 'healthy']),
  ...cherry(LEAF, ['powdery_mildew', 'healthy']),
  ...peach(LEAF, ['bacterial_spot', 'healthy']),
  ...citrus(['leaf', 'fruit'], ['black_spot', 'canker', 'greening', 'red_scale', 'healthy']),
  ...citrus(LEAF, ['leaf_miner']),
  ...banana(LEAF, ['cordana', 'pestalotiopsis', 'sigatoka', 'healthy']),
  ...coconut(LEAF, ['gray_leaf_spot', 'leaf_rot']),
  ...coconut(['branch'], ['bud_rot']),
  ...coconut(['trunk'], ['stem_bleeding']),
  ...coffee(LEAF, ['cercospora', 'leaf_miner', 'phoma', 'red_spider_mite', 'rust', 'healthy']),
  ...guava(FRUIT, ['anthracnose', 'fruit_fly', 'healthy']),
  ...papaya(LEAF, ['anthracnose', 'bacterial_spot', 'leaf_curl', 'ringspot', 'healthy']),
];

export const TAUGHT_ON_FEW_PHOTOS = [
  ...olive(LEAF, ['peacock_spot']),
  ...olive(FRUIT, ['fruit_fly']),
  ...olive(['flower', 'fruit', 'branch'], ['anthracnose']),
  ...olive(['leaf', 'flower', 'branch'], ['psyllid']),
  ...olive(['leaf', 'branch'], ['black_scale']),
  ...olive(['branch', 'trunk'], ['knot']),
  ...olive(['leaf', 'branch', 'trunk'], ['healthy']),
  ...apple(FRUIT, ['brown_rot']),
  ...apple(['branch', 'trunk'], ['woolly_aphid']),
  ...peach(LEAF, ['leaf_curl']),
  ...pear(LEAF, ['blister_mite']),
  ...pear(['leaf', 'branch'], ['fire_blight']),
  ...plum(FRUIT, ['brown_rot']),
  ...citrus(LEAF, ['greasy_spot', 'texas_mite', 'iron_deficiency', 'magnesium_deficiency']),
  ...citrus(LEAF, ['manganese_deficiency', 'nitrogen_deficiency', 'zinc_deficiency']),
];

/** What the model was taught. `disease` is the name of the class's folder of photos. */
export const TAUGHT_CLASSES = [...TAUGHT_ON_ENOUGH_PHOTOS, ...TAUGHT_ON_FEW_PHOTOS];
