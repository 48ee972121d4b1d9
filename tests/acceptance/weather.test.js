import { addHours } from '@leafwall/core/time/days.js';
import { act, screen, waitFor } from '@testing-library/react-native';
import { processColor } from 'react-native';
import { tones } from '../../frontend/src/constants/colors';
import { openApp, server } from '../support/phone/phone';
import { sampleFields } from '../support/sampleRecords.mjs';
import { openPlot, tap } from '../support/phone/user';
import { fair, forecastOf, hoursFrom, wet } from '../support/weatherHours.mjs';

const MONDAY = '2026-06-01T00:00:00.000Z';
const at = (hour) => addHours(MONDAY, hour);

/** Wind of 6 m/s on Monday at 11:00 and from 18:00, then a wet spell on Tuesday from 06:00. */
const WEEK = hoursFrom(
  MONDAY,
  fair(11),
  fair(1, { windMs: 6 }),
  fair(6),
  fair(12, { windMs: 6 }),
  wet(4, 20, { rainMm: 1 }),
  fair(158),
);

let now;
const clock = { now: () => now };
beforeEach(() => {
  now = at(8);
});

async function addVineyard(owner) {
  const plot = await server.addPlot(owner, { timeZone: 'UTC' });
  const adapters = { clock, fetchForecast: async () => forecastOf(WEEK) };
  await server.refreshForecast.handle(
    { workspaceId: owner.workspaceId, plotId: plot.id },
    adapters,
  );
  return plot;
}

async function openVineyard(tab) {
  const owner = await server.newAccount();
  const plot = await addVineyard(owner);
  const phone = await openApp(owner, { clock });
  await openPlot(plot.name, tab);
  return { plot, phone };
}

describe('6. Spraying window', () => {
  test('a forecast hour with wind 6 m/s is red on the Weather tab', async () => {
    await openVineyard('Weather');
    const colourAt = async (hour) =>
      (await screen.findByTestId(`hour-${at(hour)}`)).props.fill.payload;

    expect(await colourAt(10)).toBe(processColor(tones.good.mark));
    expect(await colourAt(11)).toBe(processColor(tones.danger.mark));
  });

  test('tapping that hour gives its reason', async () => {
    await openVineyard('Weather');
    await tap(/^Today/);
    await tap(/^11:00, Do not spray/);

    expect(await screen.findByText('Too windy: 6.0 m/s is above 5.0 m/s.')).toBeVisible();
  });
});

describe('7. Offline weather', () => {
  test('offline, the cached data shows with its age banner', async () => {
    const { plot, phone } = await openVineyard('Weather');
    await screen.findByText('Spraying windows');

    now = at(11);
    await phone.restart({ offline: true });
    await openPlot(plot.name, 'Weather');

    expect(await screen.findByText('Forecast from 3 hours ago')).toBeVisible();
    expect(await screen.findByText('6.0 m/s')).toBeVisible();
  });
});

test('the advice offers the last window before the infection', async () => {
  await openVineyard();
  expect(await screen.findByText('12:00 – 18:00')).toBeVisible();
});

test('planning the advised spray opens a dose for the coming infection', async () => {
  await openVineyard();
  await tap('Plan this spray');
  expect(await screen.findByDisplayValue('Downy mildew')).toBeVisible();
});

test("within the hour, a new crop's risks replace the old crop's", async () => {
  const owner = await server.newAccount();
  const plot = await server.addPlot(owner);
  await openApp(owner);
  await openPlot(plot.name, 'Disease risk');
  await screen.findByLabelText(/^Botrytis/);

  await server.collection('plots').update(owner.workspaceId, plot.id, { crop: 'olive' });

  expect(await screen.findByLabelText(/^Peacock spot/)).toBeVisible();
  expect(screen.queryByLabelText(/^Botrytis/)).toBeNull();
});

test('a plot made offline gets its badge once it has reached the server', async () => {
  const owner = await server.newAccount();
  const { stores, faults } = await openApp(owner);
  await screen.findByText('Add your first plot');
  await faults.set({ offline: true });
  const place = { workspaceId: owner.workspaceId, collection: 'plots' };
  await stores.session.getState().data.writer.create(place, sampleFields('plots'));

  await faults.set({ offline: false });

  expect(await screen.findByText(/ risk \d+$/)).toBeVisible();
});

describe('tapping an alert', () => {
  async function tapAlert({ services: { notifier } }, title) {
    const alert = () => notifier.shown.find((shown) => shown.title === title);
    await waitFor(() => expect(alert()).toBeDefined());
    await act(async () => notifier.tap(alert()));
  }

  test("about a plot in another workspace opens that plot's risk", async () => {
    const [owner, viewer] = [await server.newAccount(), await server.newAccount()];
    const { uid: userId, email } = viewer;
    await server.Member.add({ workspaceId: owner.workspaceId, userId, email, role: 'viewer' });
    await addVineyard(owner);

    await tapAlert(await openApp(viewer, { clock }), 'High risk in Top field');

    expect(await screen.findByLabelText(/^Downy mildew, Mon 0, Tue 68/)).toBeVisible();
  });

  test('about a failed scan opens that scan', async () => {
    const owner = await server.newAccount();
    const plot = await server.addPlot(owner);
    const failure = { status: 'failed', error: 'scans.stalled', jobId: 'job' };
    const scan = await server.addRecord(owner, 'scans', { plotId: plot.id, ...failure });
    await server.Alert.scanFinished(scan, plot);

    await tapAlert(await openApp(owner), 'Scan of Top field failed');

    expect(await screen.findByLabelText('Retry')).toBeVisible();
  });
});
