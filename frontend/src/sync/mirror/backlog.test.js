import { RECORDS_PER_FETCH } from '@leafwall/core/records/syncLimits.js';
import { act, renderHook } from '@testing-library/react-native';
import { openSimulatedPhone, settle } from '../../../../tests/support/simulation/simulatedPhone';
import { createSimulatedServer } from '../../../../tests/support/simulation/simulatedServer';
import { useRecords } from '../../hooks/data/useRecords';
import { StoresContext } from '../session/StoresContext';
import { OVERLAP_MS } from './cursor';

const SCANS = 2 * RECORDS_PER_FETCH + 1;
const NOT_ALL_HERE = { records: [], failure: { reason: 'sync.notOnPhone' } };
let server, phone;

beforeEach(async () => {
  server = createSimulatedServer();
  phone = await openSimulatedPhone(server);
});

/** All with the same `updatedAt`, as in one batch. The phone hears of them in one answer. */
async function addScans(prefix = 'scan') {
  server.set({ snapshotsHeld: true });
  for (let number = 0; number < SCANS; number += 1) {
    server.wait(-1);
    server.put('scans', { id: `${prefix}-${number}`, plotId: 'plot' });
  }
  server.wait(1);
  server.set({ snapshotsHeld: false });
  await settle();
}

/** The phone gets the listener's answer and one fetch, and then loses its signal. */
async function addScansAndLoseSignal() {
  const { fetchChanges } = phone.services.records;
  jest
    .spyOn(phone.services.records, 'fetchChanges')
    .mockImplementationOnce((range) => fetchChanges(range).finally(() => setSignal(false)));
  await addScans();
}

function setSignal(online) {
  server.set({ online });
}

function watchScans(plotId) {
  const wrapper = ({ children }) => <StoresContext value={phone.stores}>{children}</StoresContext>;
  return renderHook(() => useRecords('scans', plotId), { wrapper }).result;
}

const scansOnScreen = () => watchScans().current;

test('records with the same stamp all arrive, although they fill several fetches', async () => {
  await addScans();
  expect(scansOnScreen().records).toHaveLength(SCANS);
});

test('each record of a backlog is read once', async () => {
  await addScans();
  expect(server.recordsRead + server.recordsFetched).toBe(SCANS);
});

test('a screen is told that scans are missing, and gets none to take for the latest', async () => {
  await addScansAndLoseSignal();
  expect(scansOnScreen()).toMatchObject(NOT_ALL_HERE);
});

test('an open plot gets its scans while the others are still to be fetched', async () => {
  server.set({ snapshotsHeld: true });
  server.put('scans', { id: 'oldest', plotId: 'open' });
  phone.services.records.fetchChanges = () => new Promise(() => {});
  await addScans();

  const scans = watchScans('open');
  await act(settle);

  expect(scans.current).toMatchObject({ records: [{ id: 'oldest' }], loading: false });
});

test('a restart does not make a partly fetched collection pass for whole', async () => {
  await addScansAndLoseSignal();
  await phone.restart();
  expect(scansOnScreen()).toMatchObject(NOT_ALL_HERE);
});

test('when the signal is back, only the rest is fetched', async () => {
  await addScansAndLoseSignal();
  setSignal(true);
  await settle();
  expect(scansOnScreen().records).toHaveLength(SCANS);
  expect(server.recordsRead + server.recordsFetched).toBe(SCANS);
});

test('a second backlog does not cut short the first', async () => {
  await addScansAndLoseSignal();
  server.wait(2 * OVERLAP_MS);
  await addScans('later');
  setSignal(true);
  await phone.restart();
  expect(scansOnScreen().records).toHaveLength(2 * SCANS);
});

test('a write that a whole burst has overtaken is fetched at the next start', async () => {
  for (let number = 0; number < RECORDS_PER_FETCH; number += 1) {
    server.put('plots', { id: `plot-${number}` });
  }
  server.wait(-2 * RECORDS_PER_FETCH);
  server.put('plots', { id: 'late' });
  server.wait(2 * OVERLAP_MS);
  server.put('plots', { id: 'newest' });
  await settle();
  await phone.restart();
  expect(phone.list('plots').map(({ id }) => id)).toContain('late');
});
