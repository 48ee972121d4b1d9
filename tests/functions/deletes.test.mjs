import { Member } from '@leafwall/backend/models/Member.js';
import { Plot } from '@leafwall/backend/models/Plot.js';
import { Summary } from '@leafwall/backend/models/Summary.js';
import { User } from '@leafwall/backend/models/User.js';
import { Weather } from '@leafwall/backend/models/Weather.js';
import { workspaceCollection } from '@leafwall/backend/models/workspaceCollection.js';
import { deleteWorkspace } from '@leafwall/backend/routes/workspaces.js';
import { exportsPrefix } from '@leafwall/backend/services/exports/handOver.js';
import { recordPath } from '@leafwall/core/records/paths.js';
import { getFirestore, WriteBatch } from 'firebase-admin/firestore';
import { eventually, outcomeOf } from '../support/server/outcomes.mjs';
import {
  addFile,
  addPlot,
  addRecord,
  addUploadedScan,
  clock,
  joinAs,
  media,
  newAccount,
} from '../support/server/server.mjs';
import { addAlert, addBusyPlot, tracesOf } from '../support/server/traces.mjs';
import { save, toRemove } from '../support/server/writes.mjs';

let owner, editor, workspaceId;

const remove = (collection, { id }) => outcomeOf(save(editor, toRemove(collection, id)));
const tombstoneOf = ({ id }) => recordPath(workspaceId, 'deletions', id);

beforeEach(async () => {
  owner = await newAccount();
  editor = await joinAs('editor', owner);
  workspaceId = owner.workspaceId;
});

describe('deleting a record', () => {
  test("leaves only a tombstone of a plot's records, alerts and files, and spares the next plot", async () => {
    await addBusyPlot(owner);
    const before = await tracesOf(workspaceId);
    const plot = await addBusyPlot(owner);
    await addFile(`${exportsPrefix(workspaceId)}report`);
    await remove('plots', plot);
    expect(await tracesOf(workspaceId)).toEqual([...before, tombstoneOf(plot)].sort());
  });

  test('leaves only a tombstone of a scan, its photos and its alert', async () => {
    const { id: plotId } = await addBusyPlot(owner);
    const before = await tracesOf(workspaceId);
    const scan = await addUploadedScan(owner, { plotId });
    await addAlert(owner, { plotId, scanId: scan.id });
    await remove('scans', scan);
    expect(await tracesOf(workspaceId)).toEqual([...before, tombstoneOf(scan)].sort());
  });

  test('names the collection and plot in the tombstone', async () => {
    const { id: plotId } = await addPlot(owner);
    await remove('doses', await addRecord(owner, 'doses', { plotId }));
    const tombstones = await workspaceCollection('deletions').list(workspaceId);
    expect(tombstones).toMatchObject([{ collection: 'doses', plotId }]);
  });

  test('leaves no operation of 31 plots that are deleted together', async () => {
    const plots = await Promise.all(Array.from({ length: 31 }, () => addPlot(owner)));
    await Promise.all(plots.map(({ id }) => addRecord(owner, 'operations', { plotId: id })));
    await save(editor, ...plots.map(({ id }) => toRemove('plots', id)));
    expect(await workspaceCollection('operations').list(workspaceId)).toEqual([]);
  });

  test('accepts a replay', async () => {
    const plot = await addPlot(owner);
    await remove('plots', plot);
    expect(await remove('plots', plot)).toBe('accepted');
  });

  test("refuses the server's own collections", async () => {
    expect(await remove('members', { id: owner.uid })).toBe('access.invalid');
  });
});

describe("after a scan is deleted, its plot's summary", () => {
  let plotId;
  const addScan = (day, status) =>
    addRecord(owner, 'scans', { plotId, status, capturedAt: `2026-06-${day}T08:00:00.000Z` });
  const latestScan = async () => (await Summary.get(workspaceId, plotId)).latestScan;

  beforeEach(async () => {
    plotId = (await addPlot(owner)).id;
  });

  test('holds the ready scan that was captured last', async () => {
    const expected = await addScan('20', 'ready');
    await addScan('10', 'ready');
    await addScan('25', 'failed');
    await remove('scans', await addScan('30', 'ready'));
    expect((await latestScan()).id).toBe(expected.id);
  });

  test('holds no scan if none is left, and keeps its risk', async () => {
    const scan = await addScan('30', 'ready');
    await Summary.set(workspaceId, plotId, { plotId, latestScan: { id: scan.id }, risk: 'kept' });
    await remove('scans', scan);
    expect(await Summary.get(workspaceId, plotId)).toMatchObject({
      latestScan: null,
      risk: 'kept',
    });
  });
});

test('deleteWorkspace leaves no record, member, alert or file', async () => {
  await addBusyPlot(editor);
  await owner.call('deleteWorkspace');
  expect(await tracesOf(workspaceId)).toEqual([]);
});

describe('deleting a workspace with the forecasts of 200 plots', () => {
  const deleteInThisProcess = () => deleteWorkspace.handle({ workspaceId }, { media, clock });

  beforeEach(async () => {
    const batch = getFirestore().batch();
    for (let plot = 0; plot < 200; plot += 1) batch.set(Weather.ref(workspaceId, `${plot}`), {});
    await batch.commit();
  });

  test('leaves none of them', async () => {
    await deleteInThisProcess();
    expect(await tracesOf(workspaceId)).toEqual([]);
  });

  test("takes at most 20 in one request, to stay under the cloud's 10 MiB", async () => {
    const deleting = vi.spyOn(WriteBatch.prototype, 'delete');
    await deleteInThisProcess();
    const requests = deleting.mock.contexts;
    const deletesIn = (request) => requests.filter((other) => other === request).length;
    expect(Math.max(...requests.map(deletesIn))).toBe(20);
  });
});

describe.each([
  ['deleteAccount', (account) => account.call('deleteAccount')],
  ['deleting only the login', (account) => account.deleteLogin()],
])('%s', (_, erase) => {
  test('leaves nothing of the user or of the workspaces that they own', async () => {
    await addBusyPlot(editor);
    await addAlert(owner, { workspaceId: 'another' });
    await erase(owner);
    await eventually(async () => {
      expect(await User.find(owner.uid)).toBeNull();
      expect(await User.ref(owner.uid).listCollections()).toHaveLength(0);
      expect(await tracesOf(workspaceId)).toEqual([]);
    });
  });

  test("ends the user's memberships and spares what they recorded for others", async () => {
    const plot = await addPlot(editor);
    await erase(editor);
    await eventually(async () => expect(await Member.listForUser(editor.uid)).toEqual([]));
    expect(await Plot.list(workspaceId)).toEqual([plot]);
  });
});
