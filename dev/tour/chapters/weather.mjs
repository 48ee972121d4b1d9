import { addHours, dayOf } from '@leafwall/core/time/days.js';
import { shownDays } from '@leafwall/core/weather/forecast.js';
import { addPlot, addRecord, clock, newAccount } from '../../../tests/support/server/server.mjs';

const startingWith = (words) => new RegExp(`^${words}`);

async function readTheWeek({ t, format, tap, see, text, shot }) {
  const windyDay = format.day(shownDays(clock.now(), 'Europe/Rome')[2], 'withWeekday');

  await tap(t('navigation.tab.Weather'));
  await see(t('weather.windows'));
  await shot('week');
  await shot('week-end', text(windyDay));
  await tap(startingWith(windyDay));
  await tap(startingWith(`15:00, ${t('weather.rating.red')}`));
  await shot('hours', text('10:00'));
  await tap(t('common.close'));

  await tap(t('navigation.tab.Risk'));
  await see(t('risk.footnote', { high: 60 }));
  await shot('risk');
  await tap(startingWith(t('infection.model.downyMildew')));
  await see(t('infection.driver.beganEarlier'));
  await shot('drivers');
  await tap(t('common.close'));
}

async function followTheAdvice({ t, tap, see, back, shot }) {
  await see(t('today.window.best'));
  await shot('advice');
  await tap(t('today.plan', { count: 1 }));
  await see(t('products.field.target'));
  await shot('plan');
  await back();
}

async function readFourDaysLater({ page, t, openPlot, tap, see, shot }) {
  const later = addHours(clock.now(), 4 * 24);
  await page.evaluate((now) => (window.leafwall.clock.now = () => now), later);
  await openPlot('Vineyard');
  await see(t('today.window.none.old'));
  await shot('old-advice');
  await tap(t('navigation.tab.Weather'));
  await see(t('weather.rating.unsure'));
  await shot('old-week');
}

export async function visit(visitor) {
  const { page, t, signIn, openPlot, see, back, shot, setOffline } = visitor;
  const grower = await newAccount();
  const vineyard = await addPlot(grower, { name: 'Vineyard' });
  const doneAt = addHours(clock.now(), -8 * 24);
  const doneOn = dayOf(doneAt, vineyard.timeZone);
  await addRecord(grower, 'operations', { plotId: vineyard.id, status: 'done', doneAt, doneOn });

  await signIn(grower);
  await openPlot('Vineyard');
  await followTheAdvice(visitor);
  await readTheWeek(visitor);
  await back();

  await page.waitForFunction(() => window.leafwall.notifier.scheduled.size > 0);
  await page.evaluate(() => {
    const { notifier } = window.leafwall;
    notifier.tap([...notifier.scheduled.values()][0]);
  });
  await see(t('risk.footnote', { high: 60 }));
  await back();

  const otherPlots = [
    [{ name: 'Dormant', crop: 'fruit', growthStage: 'dormant' }, t('risk.outOfSeason')],
    [{ name: 'Mango', crop: 'tropical', species: 'mango' }, t('risk.experimental')],
    [{ name: 'Coconut', crop: 'tropical', species: 'coconut' }, t('risk.state.noModel.title')],
  ];
  for (const [plot, words] of otherPlots) {
    await addPlot(grower, plot);
    await openPlot(plot.name, 'Risk');
    await see(words);
    await shot(`risk-${plot.name.toLowerCase()}`);
    await back();
  }

  await addPlot(grower, { name: 'Blossom', crop: 'fruit', species: 'apple', growthStage: 'bloom' });
  await openPlot('Blossom');
  await see(startingWith(t('today.window.bees').split(':')[0]));
  await shot('bloom');
  await back();

  await addPlot(grower, { name: 'Unopened' });
  await see('Unopened');
  await setOffline(true);
  await openPlot('Unopened', 'Weather');
  await see(t('weather.needsConnection'));
  await shot('offline-empty');
  await back();
  await openPlot('Vineyard', 'Weather');
  await see(t('weather.updatesOnline'));
  await shot('offline');
  await back();
  await readFourDaysLater(visitor);
}
