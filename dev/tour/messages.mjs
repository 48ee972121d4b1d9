import { createInstance } from 'i18next';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const areasIn = (folder) =>
  readdirSync(folder)
    .filter((file) => file.endsWith('.json'))
    .map((file) => [path.parse(file).name, JSON.parse(readFileSync(path.join(folder, file)))]);

/** The app's own `t`, so that one tour runs in every language. */
export function translatorFor(language) {
  const folders = [`frontend/src/i18n/${language}`, `core/wording/${language}`];
  return createInstance().init({
    lng: language,
    resources: { [language]: { translation: Object.fromEntries(folders.flatMap(areasIn)) } },
    interpolation: { escapeValue: false },
  });
}
