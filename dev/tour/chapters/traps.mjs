import path from 'node:path';
import { addPlot, clock, newAccount } from '../../../tests/support/server/server.mjs';
import { LOGINS } from '../../seed/logins.mjs';
import { PLOTS } from '../../seed/sampleFarm.mjs';
import { seedTraps } from '../../seed/seedTraps.mjs';

const ORCHARD = { id: 'meleto', name: 'Meleto', crop: 'fruit', species: 'apple' };
const startingWith = (words) => new RegExp(`^${words}`);

async function countOffline({ t, tap, fill, see, shot, setOffline, download, folder, text }) {
  await see(t('traps.state.overThreshold'));
  await shot('list');

  await setOffline(true);
  await tap(t('traps.add'));
  await tap(t('infection.model.orientalFruitMoth'));
  await shot('add');
  await tap(t('common.save'));
  await see(t('traps.state.new'));
  await tap(t('traps.count'));
  await shot('count');
  await tap(t('traps.saveCount', { caught: 12 }));
  await shot('counted-offline', text(startingWith('12 ')));
  await tap(`${t('traps.allCounts')}: ${t('infection.model.codlingMoth')}`);
  await shot('history');
  await tap(t('common.close'));
  await tap(`${t('common.edit')}: ${t('infection.model.codlingMoth')}`);
  await fill(t('traps.weeklyThreshold'), '9,5');
  await shot('edit');
  await tap(t('common.save'));
  await see(t('traps.state.underThreshold'));

  await setOffline(false);
  const file = await download(t('traps.export'));
  await file.saveAs(path.join(folder, 'traps-counts.csv'));
}

async function enterDates({ t, format, page, tap, see, shot, text }) {
  const today = await page.evaluate(() => new Date().toLocaleDateString('sv'));
  async function enterToday(card, field, name) {
    await tap(`${t('season.enterDate')}: ${card}`);
    await tap(startingWith(`${field}: ${t('forms.notSet')}`));
    await tap(t('forms.useValue', { value: format.day(today) }));
    await shot(name);
    await tap(t('common.save'));
  }

  await see(t('season.suggested'));
  await shot('season');
  await shot('season-asks', text(t('season.bloom.withFireBlight')));
  await enterToday(t('season.bloom.withFireBlight'), t('season.bloom.from'), 'bloom');
  await enterToday(t('season.ascospores.title'), t('season.stage.greenTip'), 'green-tip');
  await see(t('season.ascospores.meaning'));
  await shot('season-dated', text(t('season.bloom.withFireBlight')));
  await tap(startingWith(t('season.models')));
  await tap(t('infection.model.orientalFruitMoth'));
  await shot('switches');
  await tap(t('common.close'));
}

/** An orchard's traps, its season's dates and switches, and what a viewer sees of them. */
export async function visit(visitor) {
  const { t, signIn, openPlot, tap, back, shot, text } = visitor;
  const [traps, season] = ['Traps', 'Season'].map((route) =>
    startingWith(`${t(`navigation.title.${route}`)}, `),
  );

  const account = await newAccount();
  const author = { ownerId: account.uid, createdAt: clock.now() };
  await seedTraps({ [ORCHARD.id]: await addPlot(account, ORCHARD) }, author);

  await signIn(account);
  await openPlot(ORCHARD.name);
  await shot('links', visitor.named(traps));
  await tap(traps);
  await countOffline(visitor);
  await back();
  await tap(season);
  await enterDates(visitor);
  await back();
  await tap(t('navigation.tab.Risk'));
  await shot('fire-blight', text(new RegExp(`^${t('infection.model.fireBlight')}$`)));

  await back();
  await tap(t('navigation.title.Settings'));
  await tap(t('settings.signOut'));
  await signIn(LOGINS.viewer);
  await openPlot(PLOTS[0].name);
  await tap(traps);
  await shot('viewer');
}
