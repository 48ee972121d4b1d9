import { checkNotDoneMeanwhile } from '@leafwall/core/records/checkNotDoneMeanwhile.js';
import { Refusal } from '@leafwall/core/records/Refusal.js';
import { profileSchema } from '@leafwall/core/records/schemas/profile.js';
import { WRITABLE } from '@leafwall/core/records/writable.js';
import { selectProfile } from '../selectors';
import { visibleRecords } from '../visibleRecords';
import { changedFields } from '../../utils/changedFields';

const validate = (schema, fields) => schema.validateSync(fields, { stripUnknown: true });

const validChanges = (schema, record, entered) =>
  changedFields(record, validate(schema, { ...record, ...entered }));

function cannotSave() {
  throw new Refusal('sync.cannotSave');
}

/** Turns what the user entered into queued writes. Each call resolves once saved on the phone. */
export function createRecordWriter({ services, userId, store, writes, mediaFiles }) {
  const { clock, newId } = services;

  const find = ({ workspaceId, collection, id }) =>
    visibleRecords(store.getState(), workspaceId, collection).get(id);

  const enqueue = (list) =>
    writes
      .add(list.map((write) => ({ ...write, opId: newId(), queuedAt: clock.now() })))
      .catch(cannotSave);

  /** The plot's name goes with the write, which may have to be shown after the plot has gone. */
  function toWrite(kind, address, record, fields) {
    const plotId = record.plotId ?? address.id;
    const plot = record.plotId ? find({ ...address, collection: 'plots', id: plotId }) : record;
    const { ownerId = userId } = record;
    return { kind, ...address, plotId, plotName: plot?.name ?? null, ownerId, fields };
  }

  function toCreate({ id = newId(), ...place }, entered) {
    if (!place.workspaceId) throw new Refusal('sync.noWorkspace');
    const fields = validate(WRITABLE[place.collection].schema, entered);
    return toWrite('create', { ...place, id }, fields, fields);
  }

  async function holdFiles({ files, finish }) {
    for (const file of files) await mediaFiles.hold(file).catch(cannotSave);
    return { files: files.map(({ key, contentType }) => ({ key, contentType })), finish };
  }

  return {
    async create(address, entered, upload) {
      const write = toCreate(address, entered);
      if (!find(write)) {
        const held = upload ? await holdFiles(upload) : null;
        await enqueue([{ ...write, upload: held }]);
      }
      return write.id;
    },

    async createMany(place, list) {
      const created = list.map((entered) => toCreate(place, entered));
      await enqueue(created);
      return created.map(({ id }) => id);
    },

    async update(address, entered) {
      const record = find(address);
      if (!record) throw new Refusal('sync.deleted');
      checkNotDoneMeanwhile(record, entered);
      const fields = validChanges(WRITABLE[address.collection].schema, record, entered);
      if (Object.keys(fields).length > 0)
        await enqueue([toWrite('update', address, record, fields)]);
    },

    async remove(address) {
      const record = find(address);
      if (record) await enqueue([toWrite('remove', address, record, {})]);
    },

    async updateProfile(entered) {
      const profile = selectProfile(store.getState());
      const fields = validChanges(profileSchema, profile, entered);
      if (Object.keys(fields).length > 0) await enqueue([{ kind: 'profile', fields }]);
    },
  };
}
