import { riskBasis } from '@leafwall/core/advice/risk.js';
import { Refusal } from '@leafwall/core/records/Refusal.js';
import { MEMBER_ROLES } from '@leafwall/core/records/roles.js';
import { id } from '@leafwall/core/records/schemas/fields.js';
import { forecastPlace, isFresh } from '@leafwall/core/weather/forecast.js';
import { logger } from 'firebase-functions/logger';
import pMap from 'p-map';
import { object } from 'yup';
import { Alert } from '../models/Alert.js';
import { Plot } from '../models/Plot.js';
import { Risk } from '../models/Risk.js';
import { Weather } from '../models/Weather.js';
import { weekOutlook } from '../services/risk/weekOutlook.js';
import { fetchWeather } from '../services/weather/fetchWeather.js';

/** Keeps up with thousands of plots an hour without flooding the forecast server. */
const AT_ONCE = 8;

function publish(plot, { place, fetchedAt, sample, credit, hours }, { clock }) {
  const weather = { place, fetchedAt, sample, credit, hours };
  return Weather.publish(plot, weather, weekOutlook(plot, weather, clock.now()));
}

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
    const held = stored?.place === forecastPlace(plot) ? stored : null;
    async function keepHeld() {
      if (held && risks?.basis !== riskBasis(plot)) await publish(plot, held, adapters);
    }

    if (held && isFresh(held, adapters.clock.now(), plot.timeZone)) return keepHeld();
    const weather = await fetchWeather(plot, adapters).catch(async (error) => {
      logger.warn('A forecast could not be fetched.', error.message, { workspaceId, plotId });
      await keepHeld();
      throw new Refusal('weather.unavailable');
    });
    return publish(plot, weather, adapters);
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
      { concurrency: AT_ONCE },
    );

  const placedPlots = [];
  await attemptEach(await Alert.listAlertedWorkspaces(), async (workspaceId) => {
    const { docs } = await Plot.query(workspaceId).get();
    await attemptEach(docs, async (snapshot) => {
      const plot = Plot.fromSnapshot(snapshot);
      placedPlots.push({ plot, place: forecastPlace(plot) });
    });
  });

  // Neighbours follow one another, while their shared fetch is still remembered.
  placedPlots.sort((a, b) => a.place.localeCompare(b.place));
  await attemptEach(placedPlots, async ({ plot }) => {
    await publish(plot, await fetchWeather(plot, adapters), adapters);
    counts.refreshed += 1;
  });
  return counts;
}
