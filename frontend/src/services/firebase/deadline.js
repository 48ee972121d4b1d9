import pTimeout from 'p-timeout';
import { TemporaryFailure } from '../TemporaryFailure';
import { throwFailure } from './failures';

export const DEADLINE_MS = 30 * 1000;

/**
 * The answer to a request through Firebase's SDK, or its failure as the app sorts them. On a phone
 * the SDK can wait for ever, so a request with no answer in time counts as unreachable.
 */
export const answerTo = (request, milliseconds = DEADLINE_MS) =>
  pTimeout(request, { milliseconds, message: new TemporaryFailure() }).catch(throwFailure);
