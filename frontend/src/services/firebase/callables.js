import { httpsCallable } from 'firebase/functions';
import { throwFailure } from './failures';

export const createCallables = (functions) => ({
  async call(name, data, { timeoutMs } = {}) {
    const callable = httpsCallable(functions, name, { timeout: timeoutMs });
    const reply = await callable(data).catch(throwFailure);
    return reply.data;
  },
});
