import { deployedName, functionServing } from '@leafwall/core/records/callables.js';
import { httpsCallable } from 'firebase/functions';
import { answerTo } from './deadline';

const USUAL_MS = 70 * 1000;
/** A weak signal carries about 10 kB a second. */
const CHARACTERS_PER_MS = 10;

const timeFor = (data = {}) => USUAL_MS + JSON.stringify(data).length / CHARACTERS_PER_MS;

export const createCallables = (functions) => ({
  async call(name, data, { timeoutMs = timeFor(data) } = {}) {
    const functionName = deployedName(functionServing(name));
    const callable = httpsCallable(functions, functionName, { timeout: timeoutMs });
    // The SDK's own time-out starts only once it has the user's token.
    const reply = await answerTo(callable({ name, data }), timeoutMs);
    return reply.data;
  },
});
