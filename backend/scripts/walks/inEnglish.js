import { Refusal } from '@leafwall/core/records/Refusal.js';
import { createInstance } from 'i18next';
import { createRequire } from 'node:module';

const walk = createRequire(import.meta.url)('@leafwall/core/wording/en/walk.json');
const t = await createInstance().init({
  lng: 'en',
  resources: { en: { translation: { walk: walk.refusal } } },
});

/** What the app would tell an English-speaking user about a refused walk; any other error's own message. */
export const inEnglish = (failure) =>
  failure instanceof Refusal ? t(failure.reason, failure.values) : failure.message;
