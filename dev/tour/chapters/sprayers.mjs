import { addDays } from '@leafwall/core/time/days.js';
import path from 'node:path';
import * as server from '../../../tests/support/server/server.mjs';
import { SAMPLE_PRODUCTS } from '../../seed/sampleProducts.mjs';

const NAME = 'Old blower';
const [COPPER] = SAMPLE_PRODUCTS;
const starting = (label) => new RegExp(`^${label}[,:]`);

async function newFarm() {
  const owner = await server.newAccount();
  const measuredOn = addDays(server.clock.now().slice(0, 10), -1);
  await server.addPlot(owner, { name: 'Vigna', tape: { heightM: 2, widthM: 0.5, measuredOn } });
  await server.addPlot(owner, {
    name: 'Oliveto',
    crop: 'olive',
    rowSpacingM: 6,
    plantSpacingM: 6,
    tape: { heightM: 2, widthM: 3, measuredOn },
  });
  await server.addRecord(owner, 'products', COPPER);
  return owner;
}

async function openSprayers({ t, tap }) {
  await tap(t('navigation.tab.Farm'));
  await tap(starting(t('navigation.title.Sprayers')));
}

async function addSprayer({ t, tap, fill, see, text, shot }) {
  await shot('none');
  await tap(t('sprayers.add'));
  await tap(t('sprayers.series.other'));
  await tap(t('common.save'));
  await see(t('forms.checkFields'));
  await shot('errors', text(t('sprayers.nozzles')));

  await fill(t('sprayers.field.name'), NAME);
  await tap(t('terms.sprayer.axial'));
  await fill(t('dose.tank'), '1.000');
  await fill(t('sprayers.field.registration'), 'R-77');
  await fill(t('sprayers.field.runSeconds', { distance: '100 m' }), '72');
  await fill(t('sprayers.field.nozzleCount'), '12');
  await tap(t('sprayers.series.atr'));
  for (const colour of ['brown', 'red']) await tap(t(`tankSheet.colour.${colour}`));
  await shot('editor', text(t('sprayers.field.name')));
  await shot('editor-nozzles', text(t('sprayers.field.fillMinutes')));
  await tap(t('common.save'));
  await see(/R-77/);
  await shot('list');
}

async function testWithAJug({ t, format, tap, fill, see, shot }) {
  await tap(starting(t('sprayers.jug.title')));
  await tap(t('tankSheet.colour.red'));
  await fill(t('sprayers.jug.caught'), '2.400');
  await see(t('sprayers.jug.verdict.worn', { share: format.measure('percent', 125, 1) }));
  await shot('jug');
  await tap(t('common.close'));
}

async function plan({ t, format, tap, named, text, shot }) {
  await tap(t('navigation.tab.Work'));
  await tap(t('operations.planSpray'));
  for (const name of ['Oliveto', 'Vigna']) await tap(starting(name));
  await tap(t('dose.goOn', { count: 2 }));
  await tap(starting(COPPER.name));
  await named(`${t('tankSheet.setting.pressure')}: ${format.measure('pressure', 10.8)}`).waitFor();
  await shot('settings', text(new RegExp(`^${NAME}$`)));
  await tap(new RegExp(`^${NAME} · `));
  await shot('choice', text(new RegExp(`^${t('dose.sprayer')}$`)));
  await tap(t('dose.save'));
}

async function readTankSheet({ t, tap, text, shot, download, folder }) {
  await text(t('operations.unsent')).waitFor({ state: 'hidden' });
  await tap(starting(t('navigation.title.TankSheet')));
  await tap(t('tankSheet.details'));
  await shot('tank-sheet', text(t('tankSheet.details')));
  const file = await download(t('tankSheet.asPdf'));
  await file.saveAs(path.join(folder, `sprayers-${file.suggestedFilename()}`));
  await tap(t('sprayers.jug.title'));
  await shot('jug-of-plan');
  await tap(t('common.close'));
}

/** The sheet of a spray that is already planned follows the sprayer. */
async function closeMostNozzles(visitor) {
  const { t, tap, fill, see, text, shot, back } = visitor;
  await openSprayers(visitor);
  await tap(starting(t('common.edit')));
  await fill(t('sprayers.field.nozzleCount'), '1');
  await tap(t('common.save'));
  await see(/R-77/);
  await back();
  await tap(t('navigation.tab.Work'));
  await tap(starting(t('navigation.title.TankSheet')));
  await tap(t('tankSheet.details'));
  await see(t('tankSheet.nozzleFault.nozzlesTooSmall'));
  await shot('no-setting', text(t('tankSheet.details')));
}

export async function visit(visitor) {
  const owner = await newFarm();
  await visitor.signIn(owner);
  await openSprayers(visitor);
  await visitor.see(visitor.t('sprayers.emptyTitle'));
  await visitor.setOffline(true);
  await addSprayer(visitor);
  await testWithAJug(visitor);
  await visitor.setOffline(false);
  await visitor.back();
  await plan(visitor);
  await readTankSheet(visitor);
  await visitor.back();
  await closeMostNozzles(visitor);

  const [spray] = await server.collection('operations').list(owner.workspaceId);
  if (spray.sprayer.registration !== 'R-77') visitor.problems.add('The spray names no sprayer.');
}
