import { createMemoryNotifier } from '../../../../dev/stand-ins/memoryNotifier';
import { createMemoryStorage } from '../../../../tests/support/phone/memoryStorage';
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
  return { kind: 'risk', workspaceId: 'farm', plotId: plotName, plotName, days };
}

const scanAlert = (kind, jobId) => ({
  kind,
  workspaceId: 'farm',
  plotId: 'Hill',
  plotName: 'Hill',
  scanId: 'scan',
  jobId,
  finishedAt: june(1, '08:00'),
});

let notifier;
let storage;
beforeEach(async () => {
  notifier = createMemoryNotifier();
  storage = createMemoryStorage();
  await notifier.requestPermission();
});

function deliver(alerts, { now = june(1, '09:00'), ...settings } = {}) {
  const records = { fetchAlerts: async () => alerts };
  const services = { notifier, storage, records, clock: { now: () => now } };
  return deliverAlerts({ services, userId: 'ada', language: 'en', ...settings });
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
