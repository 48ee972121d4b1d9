import { addDays } from '@leafwall/core/time/days.js';
import path from 'node:path';
import {
  addPlot,
  addRecord,
  clock,
  collection,
  newAccount,
} from '../../../tests/support/server/server.mjs';
import { SAMPLE_PRODUCTS } from '../../seed/sampleProducts.mjs';

const PLOT_NAMES = ['Bosco', 'Casale', 'Fonte', 'Fornace', 'Mulino', 'Pieve', 'Querce', 'Torre'];
const PRODUCT_NAMES = SAMPLE_PRODUCTS.slice(0, 3).map(({ name }) => name);
const MOST_TAPS = { toDone: 20, toRepeat: 4 };

const starting = (label) => new RegExp(`^${label}[,:]`);

/** Eight vineyards measured by tape, saved products, and a sprayer that has been used before. */
async function newFarm() {
  const account = await newAccount();
  const measuredOn = addDays(clock.now().slice(0, 10), -1);
  for (const [index, name] of PLOT_NAMES.entries()) {
    const tape = { heightM: index < 5 ? 1.3 : 1.6, widthM: 0.7, measuredOn };
    const plot = await addPlot(account, { name, form: 'hedge', tape });
    if (index === 0) await addRecord(account, 'doses', { plotId: plot.id });
  }
  for (const product of SAMPLE_PRODUCTS) await addRecord(account, 'products', product);
  return account;
}

/** Runs `steps(tap)`, and reports a problem if they take more than `most` taps. */
async function countTaps({ tap, problems }, task, steps) {
  let taps = 0;
  await steps((label) => {
    taps += 1;
    return tap(label);
  });
  console.log(`  ${task}: ${taps} taps`);
  if (taps > MOST_TAPS[task]) problems.add(`${task} takes ${taps} taps.`);
}

const fromNothingToDone =
  ({ t, shot, text }) =>
  async (tap) => {
    await tap(t('navigation.tab.Work'));
    await tap(t('operations.planSpray'));
    for (const name of PLOT_NAMES) await tap(starting(name));
    await shot('plots');
    await tap(t('dose.goOn', { count: PLOT_NAMES.length }));
    await shot('products');
    for (const name of PRODUCT_NAMES) await tap(starting(name));
    await shot('mix', text(new RegExp(`^${t('dose.products')}$`)));
    await shot('limits', text(t('dose.limits')));
    await tap(t('dose.save'));
    await tap(t('operations.task.finish'));
    await tap(t('common.save'));
  };

const repeat =
  ({ t, shot, text }) =>
  async (tap) => {
    await tap(t('navigation.tab.Work'));
    await tap(starting(t('operations.repeat')));
    await shot('repeat', text(t('dose.typeProduct')));
    await tap(t('dose.save'));
  };

async function shareTankSheet({ t, tap, see, shot, text, back, download, folder, setOffline }) {
  const keep = (file) => file.saveAs(path.join(folder, file.suggestedFilename()));
  await shot('planned-offline');
  await tap(starting(t('navigation.title.TankSheet')));
  await tap(t('tankSheet.asPdf'));
  await see(t('tankSheet.refusal.notSentYet'));
  await back();
  await setOffline(false);
  await text(t('operations.unsent')).waitFor({ state: 'hidden' });

  await tap(starting(t('navigation.title.TankSheet')));
  await shot('tank-sheet');
  await tap(t('tankSheet.details'));
  await shot('tank-sheet-details', text(t('tankSheet.details')));
  await tap(t('tankSheet.asText'));
  await keep(await download(t('tankSheet.asPdf')));
  await back();
}

async function enterEarlierCopper({ t, tap, fill, shot, text, back }) {
  await tap(starting(t('operations.repeat')));
  await tap(t('dose.plotByPlot'));
  await shot('plot-by-plot', text(t('dose.plotByPlot')));
  await tap(t('dose.copper.open'));
  await fill(String(clock.now().slice(0, 4) - 1), '27,5');
  await shot('copper');
  await tap(t('common.save'));
  await shot('copper-over', text(/28[.,]4 kg\/ha/));
  await back();
}

export async function visit(visitor) {
  const account = await newFarm();
  await visitor.signIn(account);
  await countTaps(visitor, 'toDone', fromNothingToDone(visitor));
  await visitor.setOffline(true);
  await countTaps(visitor, 'toRepeat', repeat(visitor));
  await shareTankSheet(visitor);
  await enterEarlierCopper(visitor);

  const { length } = await collection('operations').list(account.workspaceId);
  if (length !== 2 * PLOT_NAMES.length) visitor.problems.add(`The server has ${length} sprays.`);
}
