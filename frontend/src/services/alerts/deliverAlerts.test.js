import { createMemoryNotifier } from '../../../../dev/stand-ins/memoryNotifier';
import { createMemoryStorage } from '../../../../tests/support/phone/memoryStorage';
import { userKeys } from '../../sync/userKeys';
import { TemporaryFailure } from '../TemporaryFailure';
import { deliverAlerts } from './deliverAlerts';

const june = (date, time) => `2026-06-0${date}T${time}:00.000Z`;

function riskAlert(plotName, dates, warning) {
  const days = dates.map((date) => {
    const day = `2026-06-0${date}`;
    const mildew = {
      model: 'downyMildew',
      kind: 'wetPeriod',
      firstDay: day,
      lastDay: day,
      isNew: true,
    };
    const warnings = [{ ...mildew, ...warning }];
    return { day, showAt: june(date, '06:00'), endsAt: june(date + 1, '00:00'), warnings };
  });
  return { id: plotName, kind: 'risk', workspaceId: 'farm', plotId: plotName, plotName, days };
}

const scanAlert = (kind, jobId) => ({
  id: 'scan',
  kind,
  workspaceId: 'farm',
  plotId: 'Hill',
  plotName: 'Hill',
  scanId: 'scan',
  jobId,
  finishedAt: june(1, '08:00'),
});

/** Like the real one, it stamps an alert only when that changes. */
function createServer() {
  let stored = [];
  let writes = 0;
  const server = {
    reads: 0,
    offline: false,
    hold(alerts, now) {
      writes += 1;
      const updatedAt = new Date(Date.parse(now) + writes).toISOString();
      const unchanged = (text) => stored.find((alert) => alert.text === text);
      stored = alerts
        .map((alert) => ({ ...alert, updatedAt, text: JSON.stringify(alert) }))
        .map((alert) => unchanged(alert.text) ?? alert);
    },
    async fetchAlerts(userId, since) {
      if (server.offline) throw new TemporaryFailure();
      const found = stored.filter(({ updatedAt }) => !since || updatedAt >= since);
      server.reads += found.length;
      return found;
    },
    countRiskAlerts: async () => stored.filter(({ kind }) => kind === 'risk').length,
  };
  return server;
}

let notifier;
let storage;
let server;
beforeEach(async () => {
  notifier = createMemoryNotifier();
  storage = createMemoryStorage();
  server = createServer();
  await notifier.requestPermission();
});

function deliver(alerts, { now = june(1, '09:00'), ...settings } = {}) {
  server.hold(alerts, now);
  const services = { notifier, storage, records: server, clock: { now: () => now } };
  const user = { userId: 'ada', userKeys: userKeys(storage, 'ada'), language: 'en' };
  return deliverAlerts({ services, ...user, ...settings });
}

const shownTitles = () => notifier.shown.map(({ title }) => title);
const scheduledTimes = () => [...notifier.scheduled.values()].map(({ at }) => at);

test("today's risk is shown at once, with its model and date", async () => {
  await deliver([riskAlert('Hill', [1])]);
  expect(notifier.shown).toMatchObject([
    { title: 'High risk in Hill', body: 'Downy mildew: 1 Jun.' },
  ]);
});

test('the coming days are scheduled for their mornings', async () => {
  await deliver([riskAlert('Hill', [2, 4])]);
  expect(scheduledTimes()).toEqual([june(2, '06:00'), june(4, '06:00')]);
});

test('a plot is announced once a day, even when its risk changes', async () => {
  await deliver([riskAlert('Hill', [1])]);
  await deliver([riskAlert('Hill', [1], { model: 'botrytis' })], { now: june(1, '15:00') });
  expect(notifier.shown).toHaveLength(1);
});

test('two deliveries at once show one notification', async () => {
  await Promise.all([deliver([riskAlert('Hill', [1])]), deliver([riskAlert('Hill', [1])])]);
  expect(notifier.shown).toHaveLength(1);
});

test('what the phone showed on schedule is not shown again', async () => {
  await deliver([riskAlert('Hill', [2])]);
  await deliver([riskAlert('Hill', [2])], { now: june(2, '07:00') });
  expect(notifier.shown).toEqual([]);
});

test('a scheduled alert is withdrawn when the forecast changes', async () => {
  await deliver([riskAlert('Hill', [2, 4])]);
  await deliver([riskAlert('Hill', [4])]);
  expect(scheduledTimes()).toEqual([june(4, '06:00')]);
});

test('a withdrawn alert that comes back on its day is shown', async () => {
  await deliver([riskAlert('Hill', [2])]);
  await deliver([]);
  await deliver([riskAlert('Hill', [2])], { now: june(2, '07:00') });
  expect(notifier.shown).toHaveLength(1);
});

test('turning risk alerts off withdraws them and leaves news of scans', async () => {
  await deliver([riskAlert('Hill', [2])]);
  await deliver([riskAlert('Hill', [1, 2]), scanAlert('scanReady', 'job')], { riskAlerts: false });
  expect([scheduledTimes(), shownTitles()]).toEqual([[], ['Scan of Hill is ready']]);
});

test('several plots share one notification, with new risks first', async () => {
  await deliver([
    riskAlert('Hill', [1], { model: 'powderyMildew', isNew: false }),
    riskAlert('Vale', [1]),
  ]);
  expect(notifier.shown).toMatchObject([
    {
      title: 'High risk in 2 plots',
      body: 'Vale · Downy mildew: 1 Jun.\nHill · Powdery mildew: still high, 1 Jun.',
    },
  ]);
});

test("an insect's alert says to check traps, in the user's language", async () => {
  await deliver([riskAlert('Hill', [1], { model: 'oliveFly', kind: 'insect' })], {
    language: 'it',
  });
  expect(notifier.shown[0].body).toBe('Mosca dell’olivo: controlla le trappole, 1 giu.');
});

test('each attempt at a scan is announced once', async () => {
  await deliver([scanAlert('scanFailed', 'first')]);
  await deliver([scanAlert('scanFailed', 'first')]);
  await deliver([scanAlert('scanReady', 'second')]);
  expect(shownTitles()).toEqual(['Scan of Hill failed', 'Scan of Hill is ready']);
});

test('alerts from days ago are not shown', async () => {
  await deliver([riskAlert('Hill', [1]), scanAlert('scanReady', 'job')], { now: june(8, '09:00') });
  expect(notifier.shown).toEqual([]);
});

test('an alert waits until notifications are allowed', async () => {
  notifier = createMemoryNotifier();
  await deliver([riskAlert('Hill', [1])]);
  expect(notifier.shown).toEqual([]);
  await notifier.requestPermission();
  await deliver([riskAlert('Hill', [1])]);
  expect(notifier.shown).toHaveLength(1);
});

test('the plots of two workspaces share one notification', async () => {
  await deliver([riskAlert('Hill', [1]), { ...riskAlert('Vale', [1]), workspaceId: 'other' }]);
  expect(shownTitles()).toEqual(['High risk in 2 plots']);
});

test('22 plots that are assessed one by one give one notification', async () => {
  const alerts = Array.from({ length: 22 }, (_, number) => riskAlert(`Block ${number}`, [1]));
  for (let count = 1; count <= alerts.length; count += 1) {
    await deliver(alerts.slice(0, count), { moreToCome: count < alerts.length });
  }
  expect([shownTitles(), scheduledTimes()]).toEqual([['High risk in 22 plots'], []]);
});

test('risks that follow a notification wait an hour for the next one', async () => {
  const [hill, vale, moor] = ['Hill', 'Vale', 'Moor'].map((name) => riskAlert(name, [1]));
  await deliver([hill]);
  await deliver([hill, vale], { now: june(1, '09:10') });
  await deliver([hill, vale, moor], { now: june(1, '09:20') });
  expect([...notifier.scheduled.values()]).toMatchObject([
    { at: june(1, '10:00'), title: 'High risk in 2 plots' },
  ]);
});

test('turning risk alerts on schedules them at once, even with no signal', async () => {
  await deliver([riskAlert('Hill', [2])], { riskAlerts: false });
  server.offline = true;
  await deliver([riskAlert('Hill', [2])]);
  expect(scheduledTimes()).toEqual([june(2, '06:00')]);
});

test('signing in again repeats no alert, and schedules the coming ones anew', async () => {
  await deliver([riskAlert('Hill', [1, 2])]);
  await Promise.all([userKeys(storage, 'ada').wipe(), notifier.clear()]);
  await deliver([riskAlert('Hill', [1, 2])], { now: june(1, '12:00') });
  expect([shownTitles(), scheduledTimes()]).toEqual([[], [june(2, '06:00')]]);
});

test('a renamed plot keeps its new name in a later background run', async () => {
  await deliver([riskAlert('Hill', [2])], { plotNames: new Map([['Hill', 'Ridge']]) });
  await deliver([riskAlert('Hill', [2])], { now: june(1, '09:30') });
  expect([...notifier.scheduled.values()]).toMatchObject([{ title: 'High risk in Ridge' }]);
});

test('a run reads only the alerts that have changed', async () => {
  const steady = Array.from({ length: 100 }, (_, number) => riskAlert(`Block ${number}`, [2]));
  await deliver(steady);
  await deliver([...steady, riskAlert('Hill', [3])], { now: june(1, '09:30') });
  server.reads = 0;
  await deliver([...steady, riskAlert('Hill', [4])], { now: june(1, '10:00') });
  expect(server.reads).toBe(1);
});
