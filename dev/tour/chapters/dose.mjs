import { productText } from '@leafwall/core/units/product.js';
import { addPlot, addRecord, clock, newAccount } from '../../../tests/support/server/server.mjs';

async function calculate({ t, format, tap, fill, see, shot, text, named }) {
  await shot('blank');
  await tap(t('terms.sprayer.axial'));
  await fill(t('dose.tank'), '1.000');
  await fill(t('dose.productName'), 'Copper 50');
  await tap('kg/ha');
  await fill(t('dose.labelDose'), '2');
  await shot('inputs', text(t('dose.sprayer')));
  await named(`${t('dose.water')}: 640 L/ha`).waitFor();
  await shot('result', text(t('dose.result')));

  await tap(t('dose.typeTrv'));
  await fill(t('dose.trv'), '400');
  await see(t('dose.warning.underHalf'));
  await shot('low', text(t('dose.result')));

  await tap(t('dose.latestScan'));
  await fill(t('dose.applied'), '1,6');
  await see(t('dose.ownDose', { dose: productText(format, 1.6, 'kg', 'perArea') }));
  await shot('raised', text(t('dose.mixing')));
  await tap(t('dose.save'));
}

async function markDone({ t, tap, fill, see, shot, text }) {
  await tap(t('operations.sprayDetails'));
  await shot('operation-planned');
  await tap(t('operations.sprayDetails'));
  await tap(t('operations.task.finish'));
  await shot('operation-mark-done');
  await tap(t('operations.sprayRecord'));
  await fill(t('operations.field.reentryHours'), '48');
  await fill(t('operations.field.preHarvestDays'), '21');
  await shot('operation-product', text(t('operations.sprayRecord')));
  await shot('operation-record', text(t('operations.addProduct')));
  await tap(t('common.save'));
  await see(t('operations.noEntryUntil', { when: '' }));
}

async function planEarlyHarvest({ t, tap, see, shot }) {
  const [clashOpening] = t('operations.clash', { harvest: '|' }).split('|');
  await tap(t('operations.task.add'));
  await tap(t('terms.operationType.harvest'));
  await see(clashOpening);
  await shot('operation-form');
  await tap(t('common.save'));
  await shot('operation-list');
}

export async function visit(visitor) {
  const { t, signIn, openPlot, tap, see, shot } = visitor;
  const account = await newAccount();
  const plot = await addPlot(account, { rowSpacingM: 2.5, areaHa: 4 });
  const canopy = { status: 'ready', heightM: 2, thicknessM: 0.8, leafAreaM2PerM: 4 };
  await addRecord(account, 'scans', { plotId: plot.id, capturedAt: clock.now(), ...canopy });

  await signIn(account);
  await openPlot(plot.name, 'Operations');
  await see(t('operations.emptyTitle'));
  await shot('operation-none');
  await tap(t('navigation.tab.Overview'));
  await tap(t('plots.overview.shortcut.Dose'));
  await calculate(visitor);
  await markDone(visitor);
  await planEarlyHarvest(visitor);
}
