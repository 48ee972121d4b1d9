import { createInstance } from 'i18next';
import { createRequire } from 'node:module';

const readJson = createRequire(import.meta.url);

/** A `t` for some `areas` of the wording that the server shares with the app, and `ownMessages`. */
export function translatorFor(language, areas, ownMessages) {
  const shared = areas.map((area) => [
    area,
    readJson(`@leafwall/core/wording/${language}/${area}.json`),
  ]);
  return createInstance().init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: { ...Object.fromEntries(shared), ...ownMessages } } },
    // The server writes no HTML.
    interpolation: { escapeValue: false },
  });
}
