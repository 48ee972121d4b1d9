import { Plot } from '@leafwall/backend/models/Plot.js';
import { Weather } from '@leafwall/backend/models/Weather.js';
import { refreshAlertedForecasts } from '@leafwall/backend/routes/forecasts.js';
import { createSampleForecast } from '../../dev/stand-ins/sampleForecast.mjs';
import { addPlot, clock, connectAdmin } from '../support/server/admin.mjs';
import { clearProject, newOwner } from '../support/server/ownProject.mjs';
import { movedEast } from '../support/weatherHours.mjs';

// The schedule covers every workspace, so it needs a project with no other test's data.
const PROJECT = 'demo-forecast-schedule';
connectAdmin(PROJECT);

const hasWeather = async (plot) => (await Weather.find(plot.workspaceId, plot.id)) !== null;

let owner;
let plot;
let fetchForecast;
const runSchedule = () => refreshAlertedForecasts({ fetchForecast, clock });

beforeEach(async () => {
  await clearProject(PROJECT);
  owner = await newOwner({ riskAlerts: true });
  plot = await addPlot(owner);
  fetchForecast = vi.fn(createSampleForecast(clock));
});

test('only plots with alerts on are refreshed', async () => {
  const quiet = await addPlot(await newOwner({ riskAlerts: false }));
  await runSchedule();
  expect([await hasWeather(plot), await hasWeather(quiet)]).toEqual([true, false]);
});

test('a cut-off reply leaves the held forecast in place', async () => {
  await runSchedule();
  const { hours, ...reply } = await fetchForecast.mock.results[0].value;
  fetchForecast.mockResolvedValue({ ...reply, hours: hours.slice(0, -5 * 24) });
  expect(await runSchedule()).toEqual({ refreshed: 0, failed: 1 });
});

test("one plot's failed fetch does not stop the rest", async () => {
  for (const degrees of [1, 2])
    await addPlot(owner, { boundary: movedEast(plot.boundary, degrees) });
  fetchForecast.mockRejectedValueOnce(new Error('The forecast server answered 429.'));
  expect(await runSchedule()).toEqual({ refreshed: 2, failed: 1 });
});

test('one damaged plot does not stop the rest', async () => {
  await Plot.ref(owner.workspaceId, 'damaged').set({ boundary: { rings: [{}] } });
  expect(await runSchedule()).toEqual({ refreshed: 1, failed: 1 });
});
