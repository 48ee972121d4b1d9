import { shownDays } from '@leafwall/core/weather/forecast.js';
import {
  addPlot,
  addRecord,
  clock,
  Member,
  newLogin,
} from '../../../tests/support/server/server.mjs';

export const REGION = 'US';

/** A new account on a US phone, until it is deleted on another. */
export async function visit({ t, format, signIn, openPlot, tap, fill, see, text, shot, back }) {
  const login = await newLogin();
  await signIn(login);
  await fill(t('auth.name'), 'Joe Miller');
  await tap(t('terms.orgType.farmer'));
  await shot('profile');
  await tap(t('auth.finish'));
  await see(t('plots.home.emptyTitle'));

  const [{ workspaceId }] = await Member.listForUser(login.uid);
  const grower = { ...login, workspaceId };
  const plot = await addPlot(grower);
  const tomorrow = shownDays(clock.now(), plot.timeZone)[1];
  const when = { plannedFor: tomorrow, startTime: '10:30', endTime: '12:45' };
  await addRecord(grower, 'operations', { plotId: plot.id, ...when });
  await see(/\d\sac$/);

  await openPlot(plot.name, 'Weather');
  await see(t('weather.windows'));
  await shot('week');
  await tap(new RegExp(`^${format.day(tomorrow, 'withWeekday')}`));
  await shot('hours', text(/^10\sa/i));
  await tap(t('common.close'));
  await tap(t('navigation.tab.Overview'));
  await shot('advice');
  await tap(t('navigation.tab.Operations'));
  await see(/12:45\sp/i);
  await shot('work');

  await tap(t('navigation.editPlot'));
  await fill(t('plots.field.rowSpacing'), '40');
  await fill(t('plots.field.plantSpacing'), '49');
  await see(t('forms.outOfRange', { min: '1.7 ft', max: '32 ft' }));
  await shot('limits', text(t('plots.field.rowSpacing')));
  await fill(t('plots.field.rowSpacing'), '32');
  await tap(t('plots.editor.save'));
  await see(/12:45\sp/i);

  // The edit has to arrive first, or the server would refuse it.
  await back();
  await tap(t('navigation.title.Settings'));
  await see(t('sync.allSentTitle'));

  await login.call('deleteAccount');
  await see(t('auth.deletedTitle'));
  await shot('deleted');
  await tap(t('settings.signOut'));
  await see(t('auth.tagline'));
}
