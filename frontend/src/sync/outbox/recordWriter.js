import { checkedChanges, checkedNewFields } from '@leafwall/core/records/checkedFields.js';
import { RECORD_KINDS } from '@leafwall/core/records/kinds.js';
import { Refusal } from '@leafwall/core/records/Refusal.js';
import { profileSchema } from '@leafwall/core/records/schemas/profile.js';
import { SAVED_TOGETHER } from '@leafwall/core/records/syncLimits.js';
import { changedFields } from '../../utils/changedFields';
import { selectProfile } from '../selectors';
import { visibleRecords } from '../visibleRecords';
import { lengthOf } from './groups';

const isEmpty = (fields) => Object.keys(fields).length === 0;

function cannotSave(cause) {
  throw new Refusal('sync.cannotSave', {}, { cause });
}

/**
 * Turns what the user entered into queued writes. Each call resolves once saved on the phone.
 * A change is `{ kind: 'create' | 'update' | 'remove', workspaceId, collection, id, fields }`.
 */
export function createRecordWriter({ services, userId, store, writes, mediaFiles }) {
  const { clock, newId } = services;

  const find = ({ workspaceId, collection, id }) =>
    visibleRecords(store.getState(), workspaceId, collection).get(id);

  const lastWaitingWriteTo = (id) =>
    store.getState().writes.findLast((write) => write.id === id && !write.failure);

  /** The fields to send, or null if the change would do nothing. */
  const fieldsToSend = {
    create: ({ collection, fields }, record, context) =>
      record ? null : checkedNewFields(collection, fields, context),

    update({ collection, fields }, record, context) {
      if (!record) throw new Refusal('sync.deleted');
      const { sendsUnchanged } = RECORD_KINDS[collection];
      const changes = sendsUnchanged ? fields : changedFields(record, fields);
      return isEmpty(changes) ? null : checkedChanges(collection, record, changes, context);
    },

    remove: (_change, record) => (record ? {} : null),
  };

  function toWrite(change) {
    const { kind, workspaceId, collection, id } = change;
    if (!workspaceId) throw new Refusal('sync.noWorkspace');
    const record = find(change);
    const subject = record ?? change.fields ?? {};
    const isPlot = collection === 'plots';
    const plotId = isPlot ? id : (subject.plotId ?? null);
    const plot = isPlot ? subject : find({ workspaceId, collection: 'plots', id: plotId });
    const fields = fieldsToSend[kind](change, record, { userId, plot });
    if (!fields) return null;

    // The plot's name goes with the write, which may have to be shown after the plot has gone.
    const plotName = plot?.name ?? null;
    const ownerId = record?.ownerId ?? userId;
    const follows = record?.unsent ? lastWaitingWriteTo(id).opId : null;
    return { kind, workspaceId, collection, id, plotId, plotName, ownerId, follows, fields };
  }

  const enqueue = (list) =>
    writes
      .add(list.map((write) => ({ ...write, opId: newId(), queuedAt: clock.now() })))
      .catch(cannotSave);

  async function holdFiles({ files, finish }) {
    for (const file of files) await mediaFiles.hold(file).catch(cannotSave);
    return { files: files.map(({ key, contentType }) => ({ key, contentType })), finish };
  }

  async function saveOne({ id = newId(), ...change }, upload) {
    const write = toWrite({ ...change, id });
    if (write) await enqueue([{ ...write, upload: upload ? await holdFiles(upload) : null }]);
    return id;
  }

  function toGroup(changes) {
    const tooMany = () => new Refusal('sync.tooManyAtOnce', { most: SAVED_TOGETHER.records });
    if (changes.length > SAVED_TOGETHER.records) throw tooMany();
    const group = changes.map(toWrite).filter(Boolean);
    if (lengthOf(group) > SAVED_TOGETHER.characters) throw tooMany();
    const groupId = newId();
    return group.map((write) => ({ ...write, groupId }));
  }

  const withIds = (changes) => changes.map(({ id = newId(), ...change }) => ({ ...change, id }));

  return {
    create: (address, fields, upload) => saveOne({ ...address, kind: 'create', fields }, upload),
    update: (address, fields) => saveOne({ ...address, kind: 'update', fields }),
    remove: (address) => saveOne({ ...address, kind: 'remove' }),

    /** The server accepts all of these changes, which are in one workspace, or none. */
    async saveTogether(entered) {
      const changes = withIds(entered);
      await enqueue(toGroup(changes));
      return changes.map(({ id }) => id);
    },

    /** The server accepts or refuses each of these changes by itself. They can be any number. */
    async saveEach(entered) {
      const changes = withIds(entered);
      await enqueue(changes.flatMap((change) => toGroup([change])));
      return changes.map(({ id }) => id);
    },

    async updateProfile(entered) {
      const profile = selectProfile(store.getState());
      const edited = profileSchema.validateSync({ ...profile, ...entered }, { stripUnknown: true });
      const fields = changedFields(profile, edited);
      if (!isEmpty(fields)) await enqueue([{ kind: 'profile', fields }]);
    },
  };
}
