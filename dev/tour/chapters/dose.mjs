import { addPlot, addRecord, clock, newAccount } from '../../../tests/support/server/server.mjs';

/** The answer has to be on the screen whichever field is being filled in. */
async function checkAnswerInSight({ t, page, named, problems }, water) {
  const { y, height } = await named(`${t('dose.water')}: ${water}`).boundingBox();
  if (y < 0 || y + height > page.viewportSize().height) problems.add('The dose is out of sight.');
}

async function byArea(visitor) {
  const { t, tap, fill, see, shot, text } = visitor;
  await shot('blank');
  await tap(t('terms.sprayer.axial'));
  await fill(t('dose.tank'), '1.000');
  await checkAnswerInSight(visitor, '640 L/ha');
  await fill(t('products.field.name'), 'Copper 50');
  await tap('g/ha');
  await fill(t('products.field.labelDose'), '1.500');
  await shot('result', text(t('products.field.basis')));
  await checkAnswerInSight(visitor, '640 L/ha');

  await tap(t('dose.source.typed'));
  await fill(t('dose.trv'), '400');
  await see(t('dose.problem.doseNotChosen'));
  await shot('low', text(t('dose.formula')));

  await tap(t('dose.source.scan'));
  await tap(t('dose.choice.own'));
  await fill(t('dose.ownDose'), '1600');
  await tap(t('dose.save'));
  await see(`Copper 50: ${t('products.fault.aboveLabel')}`);
  await shot('above-label', text(t('dose.formula')));
}

async function asAStrength({ t, tap, fill, see, shot, text }) {
  await tap(t('products.basis.concentration'));
  await tap('g/100 L');
  await fill(t('products.field.labelDose'), '300');
  await tap(t('products.limits'));
  await fill(t('products.field.minWaterLHa'), '800');
  await fill(t('products.field.maxPerHa'), '2');
  await see(t('dose.limitedBy.cap', { dose: '2 kg/ha' }));
  await shot('capped', text(t('dose.limitedBy.cap', { dose: '2 kg/ha' })));
  await tap(new RegExp(`^${t('dose.saveProduct')}`));
  await shot('tanks', text(t('dose.saveProduct')));
  await tap(t('dose.save'));
}

async function editThePlan({ t, tap, fill, see, shot, text }) {
  await tap(new RegExp(`^${t('common.edit')}:`));
  await tap(t('operations.sprayRecord'));
  await tap('kg/100 L');
  await fill(t('operations.field.dosePerHa'), '3');
  await tap(t('common.save'));
  await see(t('products.fault.overCap'));
  await shot('edit-over-cap', text(t('products.field.labelUnit')));
  await fill(t('operations.field.dosePerHa'), '2');
  await fill(t('operations.field.waterLHa'), '500');
  await shot('less-water', text(t('products.field.labelUnit')));
  await tap(t('common.save'));
  await see(/Copper 50 · 1[.,]5 kg\/ha/);
}

export async function visit(visitor) {
  const { t, signIn, openPlot, tap, shot } = visitor;
  const account = await newAccount();
  const plot = await addPlot(account, { rowSpacingM: 2.5, areaHa: 4 });
  const canopy = { status: 'ready', heightM: 2, thicknessM: 0.8, leafAreaM2PerM: 4 };
  await addRecord(account, 'scans', { plotId: plot.id, capturedAt: clock.now(), ...canopy });

  await signIn(account);
  await openPlot(plot.name);
  await tap(t('plots.overview.shortcut.Dose'));
  await byArea(visitor);
  await asAStrength(visitor);
  await editThePlan(visitor);

  await tap(t('navigation.tab.Overview'));
  await tap(t('plots.overview.shortcut.Dose'));
  await tap(/^Copper 50,/);
  await shot('second-time');
}
