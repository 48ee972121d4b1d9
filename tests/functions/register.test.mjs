import { Operation } from '@leafwall/backend/models/Operation.js';
import { asConfirmed } from '@leafwall/core/records/operationChange.js';
import { parse } from 'csv-parse/sync';
import { eventually } from '../support/server/outcomes.mjs';
import { addPlot, addRecord, newAccount } from '../support/server/server.mjs';
import { save, toCreate, toUpdate } from '../support/server/writes.mjs';

const WHEN = { doneOn: '2026-06-02', doneAt: '2026-06-02T10:00:00.000Z' };

async function vineyardWith(fields) {
  const owner = await newAccount();
  const plot = await addPlot(owner);
  const spray = await addRecord(owner, 'operations', { plotId: plot.id, ...fields });
  const replant = () => save(owner, toUpdate('plots', plot.id, { crop: 'olive' }));
  return { owner, spray, replant };
}

async function registerOf(member, range) {
  const { url } = await member.call('exportFile', {
    format: 'csv',
    contents: ['sprays'],
    ...range,
  });
  return parse(await (await fetch(url)).text(), { columns: true });
}

test("changing a plot's crop leaves the crop of its done sprays", async () => {
  const { owner, spray, replant } = await vineyardWith();
  await save(owner, toUpdate('operations', spray.id, asConfirmed(spray, WHEN)));
  await replant();
  expect(await registerOf(owner)).toMatchObject([{ crop: 'vine' }]);
});

test('a done spray of format 1 keeps its crop too', async () => {
  const { owner, spray, replant } = await vineyardWith({ status: 'done', ...WHEN });
  await replant();
  await eventually(async () => {
    const { plotWhenDone } = await Operation.get(owner.workspaceId, spray.id);
    expect(plotWhenDone).toMatchObject({ crop: 'vine' });
  });
});

test("a year's register leaves out the sprays of other years", async () => {
  const { owner } = await vineyardWith({ status: 'done', ...WHEN });
  expect(await registerOf(owner, { from: '2025-01-01', to: '2025-12-31' })).toEqual([]);
});

test('the register names the holder that was entered', async () => {
  const { owner } = await vineyardWith({ status: 'done', ...WHEN });
  await save(owner, toCreate('holders', { name: 'Rossi Brothers' }));
  expect(await registerOf(owner)).toMatchObject([{ holder: 'Rossi Brothers' }]);
});
