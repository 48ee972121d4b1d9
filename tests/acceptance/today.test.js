import { act, screen, waitFor } from '@testing-library/react-native';
import { at, hoursWith, NOW, sprayAt } from '../support/advisedPlots.mjs';
import { openApp, server } from '../support/phone/phone';
import { fill, openPlot, tap } from '../support/phone/user';
import { forecastOf } from '../support/weatherHours.mjs';

/** Tomorrow's rain from 06:00 is enough for downy mildew. */
const SHOWER = { rainMm: 1, rhPct: 98, tempC: 20 };
const HOURS = hoursWith({ 30: SHOWER, 31: SHOWER, 32: SHOWER, 33: SHOWER }).map(
  ({ leafWetMin, ...hour }) => hour,
);
const SPRAY_BY = 'Spray by Tue 16 Jun, 06:00';

let now;
const clock = { now: () => now };
beforeEach(() => {
  now = NOW;
});

async function addVineyard(owner, name) {
  const { workspaceId, id: plotId } = await server.addPlot(owner, { name, timeZone: 'UTC' });
  const adapters = { clock, fetchForecast: async () => forecastOf(HOURS) };
  await server.refreshForecast.handle({ workspaceId, plotId }, adapters);
  return plotId;
}

/** Someone with an empty workspace of their own, who may look at a client's vineyards. */
async function adviserOf(...plotNames) {
  const [client, adviser] = [await server.newAccount(), await server.newAccount()];
  const { uid: userId, email } = adviser;
  await server.Member.add({ workspaceId: client.workspaceId, userId, email, role: 'viewer' });
  for (const name of plotNames) await addVineyard(client, name);
  return adviser;
}

async function tapAlert({ services: { notifier } }) {
  await waitFor(() => expect(notifier.shown).toHaveLength(1));
  await act(async () => notifier.tap(notifier.shown[0]));
}

test("with no signal, Today has another workspace's need and its age", async () => {
  const phone = await openApp(await adviserOf('Hill'), { clock });
  await tap('Today');
  await screen.findByText(SPRAY_BY);

  now = at(11);
  await phone.restart({ offline: true });
  await tap('Today');

  expect(await screen.findByText(SPRAY_BY)).toBeVisible();
  expect(screen.getByText('Forecast from 3 hours ago')).toBeVisible();
});

test("the rain in a gauge washes a plot's cover off", async () => {
  const owner = await server.newAccount();
  const plotId = await addVineyard(owner, 'Hill');
  await server.addRecord(owner, 'operations', sprayAt(-60, {}, { plotId }));
  await openApp(owner, { clock });
  await tap('Today');
  await screen.findByText('Nothing due');

  await tap('Enter rain');
  await fill(/^Rain/, '25');
  await tap('Save');

  expect(await screen.findByText(SPRAY_BY)).toBeVisible();
});

test('an alert about several plots opens Today', async () => {
  await tapAlert(await openApp(await adviserOf('Hill', 'Vale'), { clock }));
  expect(await screen.findByText(SPRAY_BY)).toBeVisible();
});

test("an alert tapped while another plot is open shows its own plot's risk", async () => {
  const owner = await server.newAccount();
  await addVineyard(owner, 'Hill');
  await server.addPlot(owner, { name: 'Palms', crop: 'tropical', species: 'coconut' });
  const phone = await openApp(owner, { clock });
  await openPlot('Palms', 'Scans');

  await tapAlert(phone);

  expect(await screen.findByLabelText(/^Downy mildew, Mon 0, Tue \d\d/)).toBeVisible();
});
