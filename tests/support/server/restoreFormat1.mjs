import { getFirestore } from 'firebase-admin/firestore';
import { format1For } from '../format1.mjs';
import { addFile } from './admin.mjs';

/** Puts the documents and media that the first release stored on the emulators. */
export async function restoreFormat1(account) {
  const { documents, media } = format1For(account);
  const batch = getFirestore().batch();
  for (const [path, { updatedAt, ...fields }] of documents) {
    const stamp = updatedAt && { updatedAt: new Date(updatedAt) };
    batch.set(getFirestore().doc(path), { ...fields, ...stamp });
  }
  await Promise.all([batch.commit(), ...media.map(([key, bytes]) => addFile(key, bytes))]);
}
