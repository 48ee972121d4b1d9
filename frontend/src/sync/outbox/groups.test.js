import { SAVED_TOGETHER } from '@leafwall/core/records/syncLimits.js';
import { sampleFields } from '../../../../tests/support/sampleRecords.mjs';
import { openSimulatedPhone, settle } from '../../../../tests/support/simulation/simulatedPhone';
import { createSimulatedServer } from '../../../../tests/support/simulation/simulatedServer';
import { selectUnsentCount } from '../selectors';

let server, phone;

const sprayOn = (plotId) => ({
  kind: 'create',
  collection: 'operations',
  fields: sampleFields('operations', { plotId }),
});
const sprays = ['hill', 'river', 'wood'].map(sprayOn);
const sprayedPlots = (side) => side.list('operations').map(({ plotId }) => plotId);

async function goOnline() {
  server.set({ online: true });
  await settle();
}

beforeEach(async () => {
  server = createSimulatedServer();
  ['hill', 'river', 'wood'].forEach((id) => server.put('plots', sampleFields('plots', { id })));
  server.set({
    workspaces: [...server.workspaces, { id: 'other', name: 'Other', role: 'editor' }],
  });
  phone = await openSimulatedPhone(server);
  server.set({ online: false });
});

describe('changes saved together', () => {
  beforeEach(() => phone.saveTogether(sprays));

  test('show after a restart with no signal', async () => {
    await phone.restart();
    expect(sprayedPlots(phone)).toEqual(['hill', 'river', 'wood']);
  });

  test('count as one unsent change', () => {
    expect(selectUnsentCount(phone.state())).toBe(1);
  });

  test('are all sent', async () => {
    await goOnline();
    expect(sprayedPlots(server)).toEqual(['hill', 'river', 'wood']);
  });

  test('are all kept on the phone if one is refused', async () => {
    server.remove('plots', { id: 'river' });
    await goOnline();
    expect(sprayedPlots(server)).toEqual([]);
    expect(phone.state().writes).toMatchObject(
      Array(3).fill({ failure: { reason: 'sync.deleted' } }),
    );
  });
});

test('more changes than can be saved together are refused before any is queued', async () => {
  const tooMany = Array(SAVED_TOGETHER.records + 1).fill(sprayOn('hill'));
  await expect(phone.saveTogether(tooMany)).rejects.toThrow('sync.tooManyAtOnce');
  expect(phone.state().writes).toEqual([]);
});

describe('changes saved each by itself', () => {
  beforeEach(() => phone.saveEach(sprays));

  test('share one request', async () => {
    const call = jest.spyOn(phone.services.callables, 'call');
    await goOnline();
    expect(call).toHaveBeenCalledTimes(1);
  });

  test('are sent although one of them is refused', async () => {
    server.remove('plots', { id: 'river' });
    await goOnline();
    expect(sprayedPlots(server)).toEqual(['hill', 'wood']);
  });

  test('go to the workspace that each names', async () => {
    const fields = sampleFields('plots');
    await phone.saveEach([{ kind: 'create', workspaceId: 'other', collection: 'plots', fields }]);
    await goOnline();
    expect(server.list('plots', 'other')).toHaveLength(1);
  });
});
