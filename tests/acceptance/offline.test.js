import { scanPhotoKeys } from '@leafwall/core/records/mediaKeys.js';
import { screen, waitFor } from '@testing-library/react-native';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { TemporaryFailure } from '../../frontend/src/services/TemporaryFailure';
import { selectCopy, selectUnsentCount } from '../../frontend/src/sync/selectors';
import { openApp, server } from '../support/phone/phone';
import { sampleFields } from '../support/sampleRecords.mjs';
import { fill, openPlot, tap } from '../support/phone/user';
import { save, toRemove, toUpdate } from '../support/server/writes.mjs';

let owner, plot, phone;

beforeEach(async () => {
  owner = await server.newAccount();
  plot = await server.addPlot(owner, { timeZone: 'America/Santiago' });
});

const onServer = (collection) => server.collection(collection).list(owner.workspaceId);
const userData = () => phone.stores.session.getState().data;
const untilState = (select, value) =>
  waitFor(() => expect(select(userData().store.getState())).toBe(value));
const untilAllSent = () => untilState(selectUnsentCount, 0);

async function openTab(tab, account = owner, device = {}) {
  phone = await openApp(account, device);
  await openPlot(plot.name, tab);
  await untilState((state) => selectCopy(state, tab.toLowerCase())?.status, 'fresh');
}

async function saveNotes(notes) {
  await fill('Notes', notes);
  await tap('Save');
  await screen.findByText(notes);
}

async function planSpray(notes) {
  await tap('Add an operation');
  await tap('Spray');
  await saveNotes(notes);
}

/** The next `times` requests reach the server, but the phone never hears so. */
function loseReplies(service, request, times, meanwhile) {
  const send = service[request];
  const lose = async (...args) => {
    await send(...args);
    if (spy.mock.calls.length === 1) await meanwhile();
    throw new TemporaryFailure();
  };
  const spy = jest.spyOn(service, request);
  for (let lost = 0; lost < times; lost += 1) spy.mockImplementationOnce(lose);
}

/** Its photos are not pictures, so the server spends no time on measuring them. */
async function queueScan(photoCount) {
  const scan = { id: 'walk', workspaceId: owner.workspaceId, plotId: plot.id, photoCount };
  const uri = path.join(phone.folder, 'photo.jpg');
  writeFileSync(uri, 'a photo');
  await userData().writer.create(
    { workspaceId: scan.workspaceId, collection: 'scans', id: scan.id },
    sampleFields('scans', scan),
    {
      files: scanPhotoKeys(scan).map((key) => ({ key, uri, contentType: 'image/jpeg' })),
      finish: { name: 'startScan', data: { scanId: scan.id } },
    },
  );
  return scan;
}

test('after a cold start with no network, plots and unsent work show under a banner', async () => {
  await openTab('Operations');
  await phone.faults.set({ offline: true });
  await planSpray('Copper on the lower rows');

  await phone.restart({ offline: true });

  expect(await screen.findByText('Offline. 1 change is waiting to be sent.')).toBeVisible();
  await openPlot(plot.name, 'Operations');
  expect(await screen.findByText('Copper on the lower rows')).toBeVisible();
  expect(screen.getByText('Not sent yet')).toBeVisible();
});

test('a dose from the latest scan is planned with no network, and sent later', async () => {
  const measures = { heightM: 2, thicknessM: 0.8, leafAreaM2PerM: 4 };
  await server.addRecord(owner, 'scans', { plotId: plot.id, status: 'ready', ...measures });
  await openTab('Scans');
  await phone.restart({ offline: true });

  await openPlot(plot.name);
  for (const choice of ['Dose', 'Axial', 'kg/ha']) await tap(choice);
  await fill('Tank size', '1000');
  await fill('Label dose', '2');
  await tap('Save as planned operation');
  await untilState(selectUnsentCount, 1);
  await phone.faults.set({ offline: false });
  await untilAllSent();

  expect(await onServer('operations')).toMatchObject([{ waterLHa: 640 }]);
});

test('a lost reply and two replays leave one operation, with its notes intact', async () => {
  const editor = await server.joinAs('editor', owner);
  await openTab('Operations');
  loseReplies(phone.services.callables, 'call', 2, async () => {
    const [{ id }] = await onServer('operations');
    await save(editor, toUpdate('operations', id, { notes: 'Copper, and mind the bees' }));
  });

  await planSpray('Copper');
  await untilAllSent();

  expect(await onServer('operations')).toMatchObject([{ notes: 'Copper, and mind the bees' }]);
});

test('an owner’s replayed edit does not undo a colleague’s later edit', async () => {
  const editor = await server.joinAs('editor', owner);
  await openTab('Operations');
  loseReplies(phone.services.records, 'update', 1, () =>
    save(editor, toUpdate('plots', plot.id, { variety: 'Later' })),
  );

  await userData().writer.update({ ...plot, collection: 'plots' }, { variety: 'Earlier' });
  await untilAllSent();

  expect(await onServer('plots')).toMatchObject([{ variety: 'Later' }]);
});

test('when the store refuses one photo, the upload resumes later and the scan starts', async () => {
  await openTab('Scans');
  await phone.faults.set({ media: 'refuse', mediaKeyEnding: '003.jpg' });
  await queueScan(6);
  await untilState(({ uploadsHeldBy }) => uploadsHeldBy?.reason, 'sync.storageRefused');

  await phone.faults.set({ media: 'normal' });
  await untilAllSent();

  expect(await onServer('scans')).not.toMatchObject([{ status: 'uploading' }]);
});

test('a refused scan says that it is still on the phone', async () => {
  const editor = await server.joinAs('editor', owner);
  await openTab('Scans', editor);
  await phone.faults.set({ offline: true });
  await queueScan(1);
  await tap(/, Uploading, /);

  await owner.call('changeRole', { userId: editor.uid, role: 'viewer' });
  await phone.faults.set({ offline: false });

  expect(await screen.findByText(/Your work is still on this phone.$/)).toBeVisible();
});

describe('a queued edit to a plot that has since been deleted', () => {
  beforeEach(async () => {
    await openTab('Operations');
    await phone.faults.set({ offline: true });
    await tap('Edit plot');
    await fill('Variety', 'Sangiovese');
    await tap('Save plot');
    await untilState(selectUnsentCount, 1);

    await save(owner, toRemove('plots', plot.id));
    await phone.faults.set({ offline: false });
    await tap('1 change was not accepted. See why.');
  });

  test('is shown with the reason for its refusal', async () => {
    expect(await screen.findByText('This record or its plot has been deleted.')).toBeVisible();
    expect(screen.getByLabelText('Variety: Sangiovese')).toBeVisible();
  });
});

test('cancelling a spray that was done meanwhile is refused with that cause', async () => {
  const { id } = await server.addRecord(owner, 'operations', { plotId: plot.id });
  const done = { status: 'done', doneOn: '2026-06-02', doneAt: '2026-06-02T12:00:00.000Z' };
  await openTab('Operations');
  await phone.faults.set({ offline: true });
  await tap(/^Cancel operation/);
  await server.collection('operations').update(owner.workspaceId, id, done);
  await phone.faults.set({ offline: false });
  await tap('1 change was not accepted. See why.');
  expect(await screen.findByText(/^Someone has since marked this as done/)).toBeVisible();
});

describe('work planned late on 15 January in America/Santiago', () => {
  beforeEach(async () => {
    const lateEveningThere = { now: () => '2027-01-16T01:30:00.000Z' };
    await openTab('Operations', owner, { clock: lateEveningThere });
    await planSpray('Sulphur');
    await untilAllSent();
  });

  test('is stored on 15 January', async () => {
    expect(await onServer('operations')).toMatchObject([{ plannedFor: '2027-01-15' }]);
  });

  test('reads 15 January on another phone', async () => {
    await openTab('Operations', await server.joinAs('viewer', owner));
    expect(await screen.findByText('15 Jan 2027')).toBeVisible();
  });
});

test('work refused to a demoted editor is sent once they are an editor again', async () => {
  const editor = await server.joinAs('editor', owner);
  await openTab('Operations', editor);
  await phone.faults.set({ offline: true });
  await planSpray('A day’s work');

  await owner.call('changeRole', { userId: editor.uid, role: 'viewer' });
  await phone.faults.set({ offline: false });
  await tap('1 change was not accepted. See why.');
  await screen.findByText(/^You can only view this workspace/);

  await owner.call('changeRole', { userId: editor.uid, role: 'editor' });
  await tap('Try sending again');
  await screen.findByText('Everything is sent');
  expect(await onServer('operations')).toMatchObject([{ notes: 'A day’s work' }]);
});
