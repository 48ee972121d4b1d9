import assert from 'node:assert/strict';
import { addDays, dayOf } from '@leafwall/core/time/days.js';
import { clock } from '../../../tests/support/server/server.mjs';

const startingWith = (words) => new RegExp(`^${words}`);
const before = (sentence) => sentence.split('…')[0];

async function readEveryState({ t, see, text, shot }) {
  await see(before(t('today.need.sprayBy', { when: '…' })));
  await see(t('today.need.missed'));
  await text(t('today.count.unknown')).waitFor({ state: 'detached' });
  await shot('top');
  await shot('missed', text(t('today.need.missed')));
  await shot('keep-out', text(before(t('today.need.noEntry', { when: '…' }))));
  await shot('wash-off', text(t('today.afterWashOff')));
  await see(before(t('today.need.overdue', { day: '…' })));
  await shot('end', text(t('today.need.nothing')));
}

async function shareTheAdvice({ page, t, tap }) {
  const [dialog] = await Promise.all([page.waitForEvent('dialog'), tap(t('today.share.action'))]);
  assert.match(dialog.message(), /^Sample farm[^]*Il Fosso/);
}

async function enterRain({ t, format, tap, fill, see, text, shot }) {
  const yesterday = addDays(dayOf(clock.now(), 'Europe/Rome'), -1);
  await tap(t('today.gauge.action'));
  await fill(startingWith(t('weather.reading.rainMm')), '12,5');
  await shot('gauge');
  await tap(t('common.save'));
  await see(t('today.gauge.measured'));
  await shot('rain', text(t('today.gauge.pastRain')));
  await tap(t('today.gauge.remove', { day: format.day(yesterday, 'short') }));
}

export async function visit(visitor) {
  const { t, signIn, tap, see, text, back, shot, setOffline } = visitor;
  await signIn();
  await tap(t('navigation.tab.Today'));
  await readEveryState(visitor);
  await shareTheAdvice(visitor);

  await tap('Vigna Nuova');
  await see(t('risk.state.notDue.title'));
  await shot('covered');
  await tap(t('navigation.tab.Risk'));
  await see(t('risk.legend.covered'));
  await shot('timeline-covered');
  await back();

  await tap('Il Fosso');
  await tap(t('navigation.tab.Overview'));
  await see(t('today.need.missed'));
  await shot('uncovered');
  await tap(t('navigation.tab.Risk'));
  await shot('timeline-uncovered', text(t('weather.sample')));
  await setOffline(true);
  await enterRain(visitor);
  await back();
  await shot('offline', text(t('today.count.missed')));

  await tap(t('navigation.tab.Plots'));
  await shot('plot-cards');
}
