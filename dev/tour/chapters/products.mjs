import { randomUUID } from 'node:crypto';
import { addPlot, newAccount } from '../../../tests/support/server/server.mjs';

const NAME = 'Invented bait with a long name';

async function enterBait({ t, tap, fill, see, shot, text }) {
  await tap(t('products.add'));
  await tap(t('common.save'));
  await shot('blank', text(t('products.field.name')));
  await fill(t('products.field.name'), NAME);
  await tap(t('products.details'));
  await tap(t('products.formulation.SC'));
  await fill(t('products.field.IRAC'), '5');
  await shot('details', text(t('products.details')));
  await tap(t('terms.crop.olive'));
  await tap(t('infection.model.oliveFly'));
  await tap(t('products.basis.fixed'));
  await tap('mL/ha');
  await fill(t('products.field.labelDose'), '1.200');
  await fill(t('products.field.maxWaterLHa'), '20');
  await shot('use', text(t('products.use', { number: 1 })));
  await shot('limits', text(t('products.limits')));
  await tap(t('common.save'));
  await see('1200 mL/ha');
}

async function changeUnit({ t, tap, see }) {
  await tap(`${t('common.edit')}: ${NAME}`);
  await tap('L/ha');
  await tap(t('common.save'));
  await see(/^1[.,]2 L\/ha$/);
}

async function copyToOtherFarm({ t, tap, see, shot }) {
  await tap(t('products.copy.title'));
  await shot('copy');
  await tap(t('products.copy.submit', { count: 1 }));
  await see(t('products.copy.copied'));
  await tap(t('common.done'));
}

async function workOutBaitAsViewer({ t, tap, fill, named, shot, back, signIn, openPlot }, viewer) {
  await back();
  await tap(t('navigation.title.Settings'));
  await tap(t('settings.signOut'));
  await signIn(viewer);
  await openPlot('Oliveto');
  await tap(t('plots.overview.shortcut.Dose'));
  await tap(t('terms.sprayer.axial'));
  await fill(t('dose.tank'), '15');
  await tap(new RegExp(`^${NAME},`));
  await named(`${t('dose.water')}: 20 L/ha`).waitFor();
  await shot('bait');
}

/** With no workspace of their own, the app opens in the one that is shared with them. */
async function newViewerOf(owner) {
  const viewer = await newAccount();
  await viewer.call('deleteWorkspace');
  await owner.call('inviteMember', { email: viewer.email, role: 'viewer' });
  return viewer;
}

export async function visit(visitor) {
  const { t, signIn, tap, see, shot } = visitor;
  const account = await newAccount();
  await addPlot(account, { name: 'Oliveto', crop: 'olive' });

  await signIn(account);
  await tap(t('navigation.tab.Farm'));
  await tap(new RegExp(`^${t('navigation.title.Products')},`));
  await see(t('products.emptyTitle'));
  await account.call('createWorkspace', { workspaceId: randomUUID(), name: 'Second farm' });
  await shot('none');
  await enterBait(visitor);
  await shot('list');
  await changeUnit(visitor);
  await copyToOtherFarm(visitor);
  await workOutBaitAsViewer(visitor, await newViewerOf(account));
}
