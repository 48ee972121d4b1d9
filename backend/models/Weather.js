import { isRiskOf } from '@leafwall/core/advice/risk.js';
import { getFirestore } from 'firebase-admin/firestore';
import { Alert } from './Alert.js';
import { Plot } from './Plot.js';
import { Risk } from './Risk.js';
import { Summary } from './Summary.js';
import { stamped, workspaceCollection } from './workspaceCollection.js';

const forecasts = workspaceCollection('weather');

/** A plot's last good forecast, under the plot's id. */
export const Weather = {
  ...forecasts,

  /**
   * Writes a forecast together with all that follows from it, so that they never disagree.
   * The alerts go to the workspace's `members`.
   * Nothing is written for a plot that has since been deleted, or changed in a way that matters.
   */
  async publish(plot, weather, { risks, summary, alerts }, members) {
    const { workspaceId, id: plotId } = plot;

    await getFirestore().runTransaction(async (transaction) => {
      const stored = await transaction.get(Plot.ref(workspaceId, plotId));
      if (!stored.exists || !isRiskOf(Plot.fromSnapshot(stored), risks)) return;
      const audience = await Alert.readAudience(transaction, members, plot);
      const workspaceIsDeleted = audience.length === 0;
      if (workspaceIsDeleted) return;

      transaction.set(forecasts.ref(workspaceId, plotId), stamped({ plotId, ...weather }));
      transaction.set(Risk.ref(workspaceId, plotId), stamped({ plotId, ...risks }));
      Alert.writeRisk(transaction, audience, plot, alerts);
      const fields = stamped({ plotId, risk: summary });
      transaction.set(Summary.ref(workspaceId, plotId), fields, {
        mergeFields: Object.keys(fields),
      });
    });
  },
};
