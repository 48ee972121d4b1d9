import { randomUUID } from 'node:crypto';

/** A write as the phone's queue sends it to saveRecords. */
const write = (kind, collection, id, fields) => ({
  kind,
  collection,
  id,
  fields,
  opId: randomUUID(),
  queuedAt: new Date().toISOString(),
});

export const toCreate = (collection, fields) => write('create', collection, randomUUID(), fields);
export const toUpdate = (collection, id, changes) => write('update', collection, id, changes);
export const toRemove = (collection, id) => write('remove', collection, id, {});

export const save = (account, ...writes) => account.call('saveRecords', { writes });
