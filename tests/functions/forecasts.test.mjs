import { Plot } from '@leafwall/backend/models/Plot.js';
import { Risk } from '@leafwall/backend/models/Risk.js';
import { Summary } from '@leafwall/backend/models/Summary.js';
import { User } from '@leafwall/backend/models/User.js';
import { Weather } from '@leafwall/backend/models/Weather.js';
import { refreshForecast } from '@leafwall/backend/routes/forecasts.js';
import { heldRisk } from '@leafwall/core/advice/heldRisk.js';
import { todaysRisk } from '@leafwall/core/advice/todaysRisk.js';
import { addHours } from '@leafwall/core/time/days.js';
import { outcomeOf } from '../support/server/outcomes.mjs';
import {
  addPlot,
  callFunction,
  clock,
  joinAs,
  newAccount,
  within,
} from '../support/server/server.mjs';
import { fair, forecastOf, hoursFrom, movedEast, wet } from '../support/weatherHours.mjs';

const MIDNIGHT_IN_ROME = '2026-05-31T22:00:00.000Z';
const NOW = '2026-06-01T08:00:00.000Z';

const dryWeek = async () => forecastOf(hoursFrom(MIDNIGHT_IN_ROME, fair(192)));
const wetToday = async () => forecastOf(hoursFrom(MIDNIGHT_IN_ROME, wet(4, 20), fair(188)));
const unreachable = () => Promise.reject(new Error('The forecast server answered 429.'));

/** Runs the route in this process, where its forecast and its clock can be chosen. */
const refresh = ({ workspaceId, id: plotId }, source, hoursLater = 0) =>
  refreshForecast.handle(
    { workspaceId, plotId },
    { fetchForecast: () => source(), clock: { now: () => addHours(NOW, hoursLater) } },
  );

const stored = (model, plot) => model.find(plot.workspaceId, plot.id);
const edit = (plot, changes) => Plot.update(plot.workspaceId, plot.id, changes);
const modelsOf = async (plot) => (await stored(Risk, plot)).models.map(({ id }) => id);

async function alertsOf({ uid }) {
  const { docs } = await User.ref(uid).collection('alerts').get();
  return docs.map((alert) => alert.data());
}

let owner;
let plot;
beforeEach(async () => {
  owner = await newAccount();
  plot = await addPlot(owner);
});

describe('the callable', () => {
  test("gives a viewer the plot's weather, risks and badge", async () => {
    const viewer = await joinAs('viewer', owner);
    await viewer.call('refreshForecast', { plotId: plot.id });
    expect(await stored(Weather, plot)).toMatchObject({ plotId: plot.id, sample: true });
    expect(await modelsOf(plot)).toEqual(['downyMildew', 'powderyMildew', 'botrytis', 'blackRot']);
    const { risk } = await stored(Summary, plot);
    expect(todaysRisk(heldRisk(risk, plot, clock.now()))).not.toBeNull();
  });

  test('refuses someone who is signed out', async () => {
    const call = callFunction('refreshForecast', {
      workspaceId: plot.workspaceId,
      plotId: plot.id,
    });
    expect(await outcomeOf(call)).toBe('access.signedOut');
  });

  test('refuses a stranger', async () => {
    const stranger = within(plot.workspaceId, await newAccount());
    expect(await outcomeOf(stranger.call('refreshForecast', { plotId: plot.id }))).toBe(
      'access.notMember',
    );
  });

  test('refuses a plot that does not exist', async () => {
    expect(await outcomeOf(owner.call('refreshForecast', { plotId: 'none' }))).toBe('access.gone');
  });
});

describe('a held forecast', () => {
  beforeEach(() => refresh(plot, wetToday));

  test('is kept within its hour', async () => {
    await refresh(plot, dryWeek, 0.9);
    expect((await stored(Weather, plot)).fetchedAt).toBe(NOW);
  });

  test('is replaced after its hour', async () => {
    await refresh(plot, dryWeek, 1.5);
    expect((await stored(Weather, plot)).fetchedAt).toBe(addHours(NOW, 1.5));
  });

  test('is kept, with its age, when the provider fails', async () => {
    const before = await stored(Weather, plot);
    expect(await outcomeOf(refresh(plot, unreachable, 2))).toBe('weather.unavailable');
    expect(await stored(Weather, plot)).toEqual(before);
  });

  test.each([0.1, 2])('gives a new crop its risks %d hours on, with no provider', async (hours) => {
    await edit(plot, { crop: 'olive' });
    await outcomeOf(refresh(plot, unreachable, hours));
    expect(await modelsOf(plot)).toEqual(['peacockSpot', 'oliveFly']);
  });

  test('is replaced within its hour when the plot moves', async () => {
    await edit(plot, { boundary: movedEast(plot.boundary, 1) });
    await refresh(plot, dryWeek, 0.1);
    expect((await stored(Weather, plot)).place).toBe('12.33,43.47 Europe/Rome');
  });

  test('is not replaced by a reply made five days ago', async () => {
    const before = await stored(Weather, plot);
    const old = async () => forecastOf(hoursFrom(addHours(MIDNIGHT_IN_ROME, -120), fair(192)));
    await outcomeOf(refresh(plot, old, 2));
    expect(await stored(Weather, plot)).toEqual(before);
  });

  test('is assessed again within its hour when a model is switched off', async () => {
    await edit(plot, { modelSwitches: { botrytis: false } });
    await refresh(plot, unreachable, 0.1);
    expect(await modelsOf(plot)).toEqual(['downyMildew', 'powderyMildew', 'blackRot']);
  });

  test("gives the summary the next one's age", async () => {
    await refresh(plot, wetToday, 2);
    expect((await stored(Summary, plot)).risk.fetchedAt).toBe(addHours(NOW, 2));
  });
});

describe('risk alerts', () => {
  test('two refreshes at once make one alert', async () => {
    await Promise.all([refresh(plot, wetToday), refresh(plot, wetToday)]);
    expect(await alertsOf(owner)).toMatchObject([
      { kind: 'risk', plotId: plot.id, days: [{ day: '2026-06-01' }] },
    ]);
  });

  test('go to every member, so that one who switches them on has them at once', async () => {
    const viewer = await joinAs('viewer', owner);
    await User.ref(viewer.uid).update({ riskAlerts: false });
    await refresh(plot, wetToday);
    expect(await alertsOf(viewer)).toHaveLength(1);
  });

  test('are not written again by a forecast that changes nothing', async () => {
    await refresh(plot, wetToday);
    const before = await alertsOf(owner);
    await refresh(plot, wetToday, 2);
    expect(await alertsOf(owner)).toEqual(before);
  });

  test('are withdrawn when the forecast turns dry', async () => {
    await refresh(plot, wetToday);
    await refresh(plot, dryWeek, 2);
    expect(await alertsOf(owner)).toMatchObject([{ days: [] }]);
  });
});

test('a plot deleted during the fetch is left with no weather and no alert', async () => {
  await refresh(plot, () => Plot.ref(plot.workspaceId, plot.id).delete().then(wetToday));
  expect([await stored(Weather, plot), await alertsOf(owner)]).toEqual([null, []]);
});
