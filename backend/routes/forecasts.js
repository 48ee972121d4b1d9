import { isRiskOf } from '@leafwall/core/advice/risk.js';
import { Refusal } from '@leafwall/core/records/Refusal.js';
import { MEMBER_ROLES } from '@leafwall/core/records/roles.js';
import { id } from '@leafwall/core/records/schemas/fields.js';
import { forecastPlace, isFresh } from '@leafwall/core/weather/forecast.js';
import { logger } from 'firebase-functions/logger';
import pMap from 'p-map';
import { object } from 'yup';
import { Alert } from '../models/Alert.js';
import { Member } from '../models/Member.js';
import { Plot } from '../models/Plot.js';
import { Risk } from '../models/Risk.js';
import { Weather } from '../models/Weather.js';
import { weekOutlook } from '../services/risk/weekOutlook.js';
import { fetchWeather } from '../services/weather/fetchWeather.js';
import { MOST_AT_ONCE } from '../services/weather/forecastSource.js';

function publish(plot, { place, fetchedAt, sample, credit, hours, days = [] }, members, now) {
  const weather = { place, fetchedAt, sample, credit, hours, days };
  return Weather.publish(plot, weather, weekOutlook(plot, weather, now), members);
}

const ifOfPlace = (weather, plot) => (weather?.place === forecastPlace(plot) ? weather : null);

/** Any member may ask, since a forecast changes nothing that anyone has entered. */
export const refreshForecast = {
  roles: MEMBER_ROLES,
  input: object({ plotId: id() }),
  async handle({ workspaceId, plotId }, adapters) {
    const [plot, stored, risks] = await Promise.all([
      Plot.get(workspaceId, plotId),
      Weather.find(workspaceId, plotId),
      Risk.find(workspaceId, plotId),
    ]);
    const held = ifOfPlace(stored, plot);
    const save = async (weather) =>
      publish(plot, weather, await Member.list(workspaceId), adapters.clock.now());
    async function keepHeld() {
      if (held && !isRiskOf(plot, risks)) await save(held);
    }

    if (held && isFresh(held, adapters.clock.now(), plot.timeZone)) return keepHeld();
    const weather = await fetchWeather(plot, adapters, held).catch(async (error) => {
      logger.warn('A forecast could not be fetched.', error.message, { workspaceId, plotId });
      await keepHeld();
      throw new Refusal('weather.unavailable');
    });
    return save(weather);
  },
};

/** Refreshes every plot that someone wants alerts for. One plot's failure stops no other. */
export async function refreshAlertedForecasts(adapters) {
  const counts = { refreshed: 0, failed: 0 };
  const attemptEach = (items, work) =>
    pMap(
      items,
      (item) =>
        work(item).catch((error) => {
          counts.failed += 1;
          logger.warn('A forecast was not refreshed.', error.message);
        }),
      { concurrency: MOST_AT_ONCE },
    );

  const toRefresh = [];
  await attemptEach(await Alert.listAlertedWorkspaces(), async (workspaceId) => {
    const [{ docs }, members] = await Promise.all([
      Plot.query(workspaceId).get(),
      Member.list(workspaceId),
    ]);
    toRefresh.push(...docs.map((snapshot) => ({ snapshot, members })));
  });

  await attemptEach(toRefresh, async ({ snapshot, members }) => {
    const plot = Plot.fromSnapshot(snapshot);
    const held = ifOfPlace(await Weather.find(plot.workspaceId, plot.id), plot);
    const weather = await fetchWeather(plot, adapters, held);
    await publish(plot, weather, members, adapters.clock.now());
    counts.refreshed += 1;
  });
  return counts;
}
