import { Login } from '@leafwall/backend/models/Login.js';
import { Observation } from '@leafwall/backend/models/Observation.js';
import { Purge } from '@leafwall/backend/models/Purge.js';
import { Scan } from '@leafwall/backend/models/Scan.js';
import { ScanJob } from '@leafwall/backend/models/ScanJob.js';
import { Summary } from '@leafwall/backend/models/Summary.js';
import { eraseAccount } from '@leafwall/backend/routes/accounts.js';
import { revokeMember } from '@leafwall/backend/routes/members.js';
import { completePurges } from '@leafwall/backend/routes/purges.js';
import { saveRecords } from '@leafwall/backend/routes/records.js';
import { failStalledScans, processScanJob } from '@leafwall/backend/routes/scanJobs.js';
import { startScan } from '@leafwall/backend/routes/scans.js';
import { deleteWorkspace } from '@leafwall/backend/routes/workspaces.js';
import { recordPrefix, scanPhotoKeys } from '@leafwall/core/records/mediaKeys.js';
import { addHours } from '@leafwall/core/time/days.js';
import { getAuth } from 'firebase-admin/auth';
import { randomUUID } from 'node:crypto';
import {
  addFile,
  addOwner,
  addRecord,
  addUploadedScan,
  clock,
  connectAdmin,
  media,
} from '../support/server/admin.mjs';
import { addBusyPlot, tracesOf } from '../support/server/traces.mjs';
import { toRemove } from '../support/server/writes.mjs';

// No trigger fires in a project of its own, and the sweeps meet no other test's data.
connectAdmin(`demo-sweeps-${randomUUID().slice(0, 8)}`);

const adapters = { media, clock };
const minutesLater = (minutes) => ({
  media,
  clock: { now: () => addHours(clock.now(), minutes / 60) },
});
const withMedia = (overrides) => ({ clock, media: { ...media, ...overrides } });
const outage = () => Promise.reject(new Error('The store is down'));

let owner, workspaceId, plot, scan;

const remove = (collection, { id }, using = adapters) =>
  saveRecords.handle(
    { workspaceId, writes: [toRemove(collection, id)] },
    { ...using, userId: owner.uid },
  );
const leftOf = async ({ id }) =>
  (await tracesOf(workspaceId)).filter((path) => path.includes(id) && !path.includes('deletions'));

beforeEach(async () => {
  owner = await addOwner(await getAuth().createUser({ email: `${randomUUID()}@example.test` }));
  workspaceId = owner.workspaceId;
  plot = await addBusyPlot(owner);
  scan = await addUploadedScan(owner, { plotId: plot.id });
});

describe('a half-sent scan', () => {
  const STOPPED = { status: 'failed', error: 'scans.uploadStopped' };
  const current = ({ id }) => Scan.get(workspaceId, id);

  test('is still uploading after a day', async () => {
    await failStalledScans(minutesLater(24 * 60));
    expect(await current(scan)).toMatchObject({ status: 'uploading' });
  });

  test('fails after two days', async () => {
    await failStalledScans(minutesLater(49 * 60));
    expect(await current(scan)).toMatchObject(STOPPED);
  });

  test('fails when the member who made it is revoked', async () => {
    const theirs = await addUploadedScan({ workspaceId, uid: 'bruno' }, { plotId: plot.id });
    await revokeMember.handle({ workspaceId, userId: 'bruno' }, { ...adapters, userId: owner.uid });
    expect(await current(theirs)).toMatchObject(STOPPED);
  });

  test('is measured after all if its phone sends the rest', async () => {
    await failStalledScans(minutesLater(49 * 60));
    await startScan.handle({ workspaceId, scanId: scan.id }, adapters);
    expect(await current(scan)).toMatchObject({ status: 'processing' });
  });
});

describe('a revoked member’s observation', () => {
  async function afterRevoking(fields) {
    const bruno = { workspaceId, uid: 'bruno' };
    const { id } = await addRecord(bruno, 'observations', { plotId: plot.id, ...fields });
    await revokeMember.handle({ workspaceId, userId: 'bruno' }, { ...adapters, userId: owner.uid });
    return Observation.get(workspaceId, id);
  }

  test('fails if it was still waiting for its photo', async () => {
    expect(await afterRevoking()).toMatchObject({
      status: 'failed',
      error: 'sharing.photoNeverSent',
    });
  });

  test('keeps its diagnosis', async () => {
    expect(await afterRevoking({ status: 'identified' })).toMatchObject({ status: 'identified' });
  });
});

describe('a scan job', () => {
  let jobId;
  const current = () => Scan.get(workspaceId, scan.id);

  beforeEach(async () => {
    await ScanJob.queue(scan, scan.markerSideMm, clock.now());
    ({ jobId } = await current());
  });

  test('is queued once by two calls that read the same status', async () => {
    await ScanJob.queue(scan, scan.markerSideMm, clock.now());
    expect((await current()).jobId).toBe(jobId);
  });

  test('reads each photo once when its trigger is repeated', async () => {
    const read = vi.fn(media.read);
    read.mockImplementationOnce(async (key) => {
      await processScanJob(jobId, withMedia({ read }));
      return media.read(key);
    });
    await processScanJob(jobId, withMedia({ read }));
    await processScanJob(jobId, withMedia({ read }));
    expect(read).toHaveBeenCalledTimes(scan.photoCount);
  });

  test('fails its scan when it meets an unexpected error', async () => {
    await processScanJob(jobId, withMedia({ read: outage }));
    expect(await current()).toMatchObject({ status: 'failed', error: 'scans.crashed' });
  });

  test('fails its scan after its function has died', async () => {
    await ScanJob.claim(jobId, clock.now());
    await failStalledScans(minutesLater(10));
    expect(await current()).toMatchObject({ status: 'failed', error: 'scans.stalled' });
  });

  test('fails its scan if no function ever takes it', async () => {
    await failStalledScans(minutesLater(31));
    expect(await current()).toMatchObject({ status: 'failed', error: 'scans.stalled' });
  });

  test('is left alone while its function may still be at work', async () => {
    await ScanJob.claim(jobId, clock.now());
    await failStalledScans(minutesLater(8));
    expect((await current()).status).toBe('processing');
  });

  test('still publishes a result that was saved just before its function died', async () => {
    await ScanJob.report(await ScanJob.claim(jobId, clock.now()), { status: 'ready' });
    await failStalledScans(minutesLater(10));
    expect((await Summary.get(workspaceId, plot.id)).latestScan.id).toBe(scan.id);
  });

  test('cannot overwrite the retry that replaced it', async () => {
    const stalled = await ScanJob.claim(jobId, clock.now());
    await failStalledScans(minutesLater(10));
    await ScanJob.queue(await current(), scan.markerSideMm, clock.now());
    await ScanJob.report(stalled, { status: 'failed' });
    expect((await current()).status).toBe('processing');
  });

  test.each(['scans', 'plots'])(
    'leaves nothing if one of the %s it serves is deleted meanwhile',
    async (collection) => {
      const record = collection === 'scans' ? scan : plot;
      const read = vi.fn(async () => Buffer.from('a photo'));
      read.mockImplementationOnce(async () => {
        await remove(collection, record);
        await addFile(`${recordPrefix('scans', scan)}cloud.bin`);
        return Buffer.from('a photo');
      });
      await processScanJob(jobId, withMedia({ read }));
      expect(await leftOf(record)).toEqual([]);
    },
  );
});

describe('the sweep of purges', () => {
  const interrupted = withMedia({ remove: outage });

  test("finishes a plot's interrupted delete", async () => {
    await expect(remove('plots', plot, interrupted)).rejects.toThrow('down');
    await completePurges(minutesLater(16));
    expect(await leftOf(plot)).toEqual([]);
  });

  test("finishes a workspace's interrupted delete", async () => {
    await expect(deleteWorkspace.handle({ workspaceId }, interrupted)).rejects.toThrow('down');
    await completePurges(minutesLater(16));
    expect(await tracesOf(workspaceId)).toEqual([]);
  });

  test("finishes an account's interrupted delete, login included", async () => {
    await expect(eraseAccount(owner.uid, interrupted)).rejects.toThrow('down');
    await completePurges(minutesLater(16));
    expect(await tracesOf(workspaceId)).toEqual([]);
    expect(await Login.exists(owner.uid)).toBe(false);
  });

  test('removes a photo that arrives through an upload URL signed before the delete', async () => {
    await remove('scans', scan);
    await completePurges(minutesLater(9));
    await addFile(scanPhotoKeys(scan)[0]);
    await completePurges(minutesLater(16));
    expect(await leftOf(scan)).toEqual([]);
  });

  test('forgets a purge that it has finished', async () => {
    await remove('plots', plot);
    await completePurges(minutesLater(16));
    const pending = await Purge.listOlderThan(clock.now());
    expect(pending.filter((purge) => purge.workspaceId === workspaceId)).toEqual([]);
  });
});
