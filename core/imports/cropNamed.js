import { CROPS, SPECIES_BY_CROP } from '../records/enums.js';
import { plainWords } from './plainWords.js';

// Whole words in English, Italian, Spanish, Catalan, Portuguese, French and German.
const SPECIES_WORDS = {
  grape:
    'grapes?|grapevines?|vines?|vineyards?|vit[ei]|vign[ae]s?|vignet[oi]|viticoltura|uv[ae]s?|vid|vinas?|vinedos?|viny(a|es)|vinhas?|weinbau|reben',
  olive:
    'oliv[aeio]s?|uliv[oi]|[ou]livet[oi]|olivar(es)?|oliver(a|es)|olival|oliviers?|oliveraie|oliven',
  apple: 'apples?|mel[aeio]|melet[oi]|manzan[ao]s?|pomer(a|es)|macieiras?|pommiers?|apfel',
  pear: 'pears?|per[aeo]|peret[oi]|peral(es)?|perer(a|es)|pereiras?|poir(e|ier)s?|birnen?',
  peach:
    'peach(es)?|nectarin\\w+|pesc(a|o|he|heto)|nettarin[ae]|melocoton\\w*|presseguers?|pessegueiros?|pechers?|pfirsiche?',
  cherry: 'cherr(y|ies)|ciliegi[aeo]?|cerez[ao]s?|cirerers?|cerejeiras?|ceris(e|ier)s?|kirschen?',
  apricot: 'apricots?|albicocc\\w+|albaricoque\\w*|albercoquers?|abricot\\w*|aprikosen?|marillen?',
  plum: 'plums?|susin[aeio]|ciruel[ao]s?|pruner(a|es)|ameixeiras?|prun(e|ier)s?|pflaumen?',
  almond: 'almonds?|mandorl\\w+|almendr[ao]s?|ametllers?|amendo(a|al|eiras?)|amandiers?|mandeln?',
  orange: 'oranges?|aranc\\w+|naranj[ao]s?|tarongers?|laranj\\w+|orangers?',
  mandarin: 'mandarin\\w*|clementin\\w+|tangerin\\w+',
  lemon: 'lemons?|limon\\w*|llimoners?|limoeiros?|citronniers?',
  grapefruit: 'grapefruits?|pompelm[oi]|pomelos?',
  coffee: 'coffee|caffe|cafe|cafet(os?|al)',
  banana: 'banan\\w+|plataneras?',
  mango: 'mango(s|es)?',
  coconut: 'coconuts?|cocco|cocoteros?',
  guava: 'guavas?|guayab[ao]s?|goiaba',
};
const CROP_WORDS = {
  fruit: 'fruttet[oi]|frutal(es)?|fruiters?|vergers?|obstbau',
  citrus: 'citrus|agrum\\w+|citricos?|citrics|citrinos',
};
/** The land uses of Spain's SIGPAC that stand for one crop. */
const SIGPAC_USES = { VI: 'vid', OV: 'olivo', CI: 'citricos', FY: 'frutales', FS: 'frutales' };

const cropOfSpecies = (species) => CROPS.find((crop) => SPECIES_BY_CROP[crop].includes(species));
const wholeWord = (words) => new RegExp(`\\b(${words})\\b`);

const KNOWN = [
  ...Object.entries(SPECIES_WORDS).map(([species, words]) => ({
    crop: cropOfSpecies(species),
    species,
    pattern: wholeWord(words),
  })),
  ...Object.entries(CROP_WORDS).map(([crop, words]) => ({ crop, pattern: wholeWord(words) })),
];

/** The { crop, species } that a register's text names. Null for a mixture, or a crop such as wheat. */
export function cropNamed(text) {
  const words = plainWords(Object.hasOwn(SIGPAC_USES, text) ? SIGPAC_USES[text] : text).join(' ');
  const found = KNOWN.filter(({ pattern }) => pattern.test(words));
  if (new Set(found.map(({ crop }) => crop)).size !== 1) return null;
  const species = found.flatMap((match) => match.species ?? []);
  return { crop: found[0].crop, species: species.length === 1 ? species[0] : null };
}
