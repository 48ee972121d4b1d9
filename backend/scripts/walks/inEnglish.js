import { Refusal } from '@leafwall/core/records/Refusal.js';
import { translatorFor } from '../../services/wording.js';

/** What the app would tell an English-speaking user about a refused walk; any other error's own message. */
export async function inEnglish(failure) {
  if (!(failure instanceof Refusal)) return failure.message;
  const t = await translatorFor('en', ['walk']);
  return t(failure.reason.replace('.', '.refusal.'), failure.values);
}
