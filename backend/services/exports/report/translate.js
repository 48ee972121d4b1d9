import { createRequire } from 'node:module';
import { translatorFor } from '../../wording.js';

const readJson = createRequire(import.meta.url);
const SHARED_AREAS = ['terms', 'mapping', 'infection', 'diseases'];

export function reportTranslatorFor(language) {
  const report = readJson(`../../../data/report/${language}.json`);
  return translatorFor(language, SHARED_AREAS, { report });
}
