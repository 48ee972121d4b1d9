import { Refusal } from '@leafwall/core/records/Refusal.js';
import { TemporaryFailure, UNEXPECTED } from '../TemporaryFailure';

export const DENIED = 'sync.denied';

const REASON_BY_CODE = {
  'auth/invalid-credential': 'auth.wrongLogin',
  'auth/invalid-email': 'auth.wrongLogin',
  'auth/user-not-found': 'auth.wrongLogin',
  'auth/wrong-password': 'auth.wrongLogin',
  'auth/email-already-in-use': 'auth.emailTaken',
  'auth/weak-password': 'auth.weakPassword',
  'auth/password-does-not-meet-requirements': 'auth.weakPassword',
  'auth/too-many-requests': 'auth.tooManyTries',
  'auth/user-disabled': 'auth.disabled',
  'permission-denied': DENIED,
  'invalid-argument': DENIED,
  'not-found': 'sync.deleted',
};

const UNREACHABLE_CODES = [
  'auth/network-request-failed',
  'unavailable',
  'deadline-exceeded',
  // Firestore Lite's code for a lost connection.
  'unknown',
  'functions/unavailable',
  'functions/deadline-exceeded',
  // A callable goes out with no token when the token could not be renewed.
  'functions/unauthenticated',
];

// A callable that got no answer has the same code as one that crashed, but HTTP status 0.
const gotNoAnswer = ({ code, message }) => code === 'functions/internal' && message.endsWith('[0]');

/** Sorts an error from Firebase into a Refusal, which is final, or a TemporaryFailure, which may pass. */
export function toFailure(error) {
  const { name, code, details } = error;
  if (name !== 'FirebaseError') return error;
  if (UNREACHABLE_CODES.includes(code) || gotNoAnswer(error)) return new TemporaryFailure();
  if (details?.reason) {
    const Failure = code === 'functions/resource-exhausted' ? TemporaryFailure : Refusal;
    return new Failure(details.reason, details.values);
  }
  const reason = REASON_BY_CODE[code];
  return reason ? new Refusal(reason) : new TemporaryFailure(UNEXPECTED, {}, { cause: error });
}

export function throwFailure(error) {
  throw toFailure(error);
}
