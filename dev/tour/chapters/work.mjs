import { mixProductSchema } from '@leafwall/core/records/schemas/mixProduct.js';
import { asConfirmed } from '@leafwall/core/records/operationChange.js';
import { addDays, dayOf } from '@leafwall/core/time/days.js';
import assert from 'node:assert/strict';
import path from 'node:path';
import {
  addPlot,
  addRecord,
  clock,
  joinAs,
  newAccount,
} from '../../../tests/support/server/server.mjs';
import { save, toUpdate } from '../../../tests/support/server/writes.mjs';
import { SAMPLE_PRODUCTS } from '../../seed/sampleProducts.mjs';

const PLOT_NAMES = ['Church field', 'Long rows', 'River terrace', 'Windmill'];

const mixOf = (size) =>
  [
    {
      name: 'Sample copper',
      authorisationNumber: '00001',
      target: 'downyMildew',
      dosePerHa: size,
      reentryHours: 72,
      preHarvestDays: 1,
    },
    {
      name: 'Sample sulphur',
      target: 'powderyMildew',
      dosePerHa: 2 * size,
      reentryHours: 24,
      preHarvestDays: 1,
    },
  ].map((entry) => mixProductSchema.cast({ ...entry, unit: 'kg', labelDosePerHa: 4 }));

const upToBar = (message) => message.split('|')[0];

/** Last night's spray on every plot, still to be marked done. */
async function addNightSpray(owner) {
  const operations = [];
  for (const [index, name] of PLOT_NAMES.entries()) {
    const plot = await addPlot(owner, { name, parcelRef: index > 0 ? `F12-${index}` : null });
    const plan = {
      plotId: plot.id,
      batchId: 'night',
      plannedFor: addDays(dayOf(clock.now(), plot.timeZone), -1),
      startTime: '22:00',
      endTime: '01:00',
      products: mixOf(1 + index / 10),
      waterLHa: 500 + 50 * index,
      tankL: 1000,
      treatedAreaHa: plot.areaHa,
    };
    operations.push(await addRecord(owner, 'operations', plan));
  }
  return operations;
}

async function markSomeDone({ t, tap, fill, see, shot, text }) {
  await see(t('operations.overdue'));
  await shot('plan');
  await tap(t('operations.task.finish'));
  await see(t('operations.plotsTicked', { ticked: 4, total: 4 }));
  await shot('mark-done');
  await tap(t('operations.plotsTicked', { ticked: 4, total: 4 }));
  await tap(PLOT_NAMES[3]);
  await shot('mark-some-done');
  await tap(t('operations.products'));
  await fill(t('operations.field.authorisationNumber'), '00002');
  await shot('mark-done-products', text(t('operations.field.endTime')));
  await tap(t('terms.sprayer.tower'));
  await shot('mark-done-end', text(t('operations.field.operator')));
  await tap(t('common.save'));
  await tap(new RegExp(`^${upToBar(t('operations.plotsAndArea', { count: 3, area: '|' }))}`));
  await shot('log', text(t('terms.operationStatus.done')));
}

async function cancelAndUndo({ t, named, tap, shot }) {
  await named(new RegExp(`^${t('operations.cancel')}`)).dblclick();
  await named(t('common.undo')).waitFor();
  await shot('cancelled');
  await tap(t('common.undo'));
}

async function planWorkInsideBan({ t, tap, see, shot }) {
  await tap(t('operations.task.add'));
  await tap(t('terms.operationType.harvest'));
  await tap(PLOT_NAMES[0]);
  await tap(PLOT_NAMES[1]);
  await see(upToBar(t('operations.entryClash', { work: '|' })));
  await shot('add');
  await tap(t('common.save'));
  await shot('clash');
}

async function editWhileAnotherSprays({ t, named, tap, fill, see, shot }, editor, plan) {
  await named(new RegExp(`^${t('common.edit')}: ${t('terms.operationType.spray')}`)).click();
  await fill(t('operations.notes'), 'East rows first');
  const when = { doneOn: plan.plannedFor, doneAt: clock.now() };
  await save(editor, toUpdate('operations', plan.id, asConfirmed(plan, when)));
  await named(`${t('operations.cancel')}: ${t('terms.operationType.spray')}`).waitFor({
    state: 'detached',
  });
  await tap(t('common.save'));
  await see(t('sync.refusal.doneMeanwhile'));
  await shot('done-meanwhile');
  await tap(t('common.close'));
}

async function correct({ t, page, tap, fill, see, shot, text, openPlot, back }) {
  await openPlot(PLOT_NAMES[2]);
  await see(t('operations.noEntryUntil', { when: '' }));
  await shot('bans');
  await tap(`${t('operations.correct')}: ${t('terms.operationType.spray')}`);
  await tap(t('operations.sprayRecord'));
  const removeLinks = page.getByLabel(t('operations.removeProduct'), { exact: true });
  await removeLinks.first().dblclick();
  assert.equal(await removeLinks.count(), 1);
  await shot('correction', text(t('operations.field.endTime')));
  await tap(t('operations.addSavedProduct'));
  await shot('saved-products', text(t('operations.addSavedProduct')));
  await tap(/^Sample systemic/);
  await fill(t('operations.field.dosePerHa'), '0,5');
  await shot('saved-product', text('Sample systemic'));
  await fill(t('operations.field.treatedAreaHa'), '126');
  await fill(t('operations.reason'), 'The copper had run out');
  await see(t('operations.overPlotArea'));
  await shot('area-over-plot', text(t('operations.addProduct')));
  await fill(t('operations.field.treatedAreaHa'), '1,2');
  await tap(t('common.save'));
  await tap(t('operations.firstRecorded'));
  await shot('corrected');
  await tap(t('operations.sprayDetails'));
  await shot('record', text(t('operations.sprayDetails')));
  await back();
}

async function exportRegister({ t, tap, fill, see, shot, text, download, folder, setOffline }) {
  await tap(t('navigation.tab.Farm'));
  await tap(new RegExp(`^${t('navigation.title.Register')}`));
  await tap(t('common.edit'));
  await fill(t('register.field.name'), 'Sample Brothers');
  await fill(t('register.field.number'), '00000000000');
  await shot('holder');
  await tap(t('common.save'));
  await see('Sample Brothers');
  await text(t('exports.unsent')).waitFor({ state: 'hidden' });
  await shot('register');
  for (const format of ['pdf', 'csv']) {
    const file = await download(t('exports.export', { format: t(`exports.format.${format}`) }));
    await file.saveAs(path.join(folder, `work-register.${format}`));
  }
  await setOffline(true);
  await see(t('exports.offline'));
  await shot('register-offline');
}

export async function visit(visitor) {
  const { t, signIn, tap, see, shot } = visitor;
  const owner = await newAccount();
  await signIn(owner);
  await tap(t('navigation.tab.Work'));
  await see(t('operations.needsPlot'));
  await shot('empty');

  for (const product of SAMPLE_PRODUCTS) await addRecord(owner, 'products', product);
  const plans = await addNightSpray(owner);
  await markSomeDone(visitor);
  await cancelAndUndo(visitor);
  await planWorkInsideBan(visitor);
  await editWhileAnotherSprays(visitor, await joinAs('editor', owner), plans.at(-1));
  await correct(visitor);
  await exportRegister(visitor);
}
