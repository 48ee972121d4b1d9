// Hermes has no Intl.PluralRules, and without it i18next guesses plurals silently.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { en } from './en';
import { es } from './es';
import { it } from './it';

export const MESSAGES = { en, it, es };

export function createTranslator(language) {
  const translator = createInstance();
  translator.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: MESSAGES[language] } },
    // Messages end up in Text, never in HTML.
    interpolation: { escapeValue: false },
  });
  return translator;
}
