import { createInstance } from 'i18next';
import { createRequire } from 'node:module';

const readJson = createRequire(import.meta.url);
const SHARED_AREAS = ['terms', 'mapping', 'infection', 'diseases'];

/** The report's `t`: its own text, and the wording that it shares with the app. */
export function translatorFor(language) {
  const shared = SHARED_AREAS.map((area) => [
    area,
    readJson(`@leafwall/core/wording/${language}/${area}.json`),
  ]);
  const report = readJson(`../../../data/report/${language}.json`);
  return createInstance().init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: { ...Object.fromEntries(shared), report } } },
    // pdfmake takes text as text.
    interpolation: { escapeValue: false },
  });
}
