import { addPlot, addRecord, newAccount } from '../../../tests/support/server/server.mjs';

const PARCELS = [7, 17, 117, 170];
const DONE = { status: 'done', doneOn: '2026-06-02', doneAt: '2026-06-02T08:00:00.000Z' };

async function changeAllOfASearch({ t, tap, fill, see, text, shot }) {
  await tap(t('plots.many.select'));
  await shot('none-ticked');
  await fill(t('plots.home.search'), '12');
  await tap(t('plots.many.all', { plots: 2 }));
  await shot('ticked');
  await tap(t('plots.many.change'));
  await tap(t('terms.growthStage.dormant'));
  await tap(t('terms.crop.olive'));
  await shot('change');
  await fill(t('plots.field.rowSpacing'), '6');
  await see(t('plots.editor.dosesStay', { count: 1 }));
  await shot('change-end', text(t('plots.field.rowSpacing')));
  await tap(t('common.save'));
  await see(t('plots.many.changed', { count: 2 }));
  await shot('changed');
}

async function deleteFromTwoSearches({ t, tap, fill, see, shot }) {
  await tap(/^Parcel 7,/);
  await fill(t('plots.home.search'), '170');
  await tap(/^Parcel 170,/);
  await see(t('plots.many.hidden', { count: 1 }));
  await shot('hidden');
  await tap(t('common.delete'));
  await see(t('plots.delete.keepSprays'));
  await shot('delete');
  await tap(t('plots.delete.confirm'));
  await see(t('plots.many.deleted', { count: 2 }));
}

export async function visit(visitor) {
  const { t, signIn, openPlot, back, tap, see, text, shot, setOffline } = visitor;
  const owner = await newAccount();
  for (const number of PARCELS) {
    const parcelRef = `${number < 100 ? 12 : 13}/${number}`;
    await addPlot(owner, { id: `p${number}`, name: `Parcel ${number}`, parcelRef });
  }
  await addRecord(owner, 'operations', { plotId: 'p7', notes: 'Copper', ...DONE });
  await addRecord(owner, 'operations', { plotId: 'p17', doseCalcId: 'dose' });

  await signIn(owner);
  await openPlot('Parcel 7,', 'Operations');
  await see('Copper');
  await back();
  await setOffline(true);
  await changeAllOfASearch(visitor);
  await deleteFromTwoSearches(visitor);

  await tap(t('plots.clearSearch'));
  await tap(t('common.done'));
  await setOffline(false);
  await text(t('plots.home.unsent')).waitFor({ state: 'hidden' });
  await shot('sent');
}
