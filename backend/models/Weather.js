import { isDeepStrictEqual } from 'node:util';
import { riskBasis } from '@leafwall/core/advice/risk.js';
import { getFirestore } from 'firebase-admin/firestore';
import { Alert } from './Alert.js';
import { Member } from './Member.js';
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
   * Nothing is written for a plot that has since been deleted, moved or replanted.
   */
  async publish(plot, weather, { risks, badges, alerts }) {
    const { workspaceId, id: plotId } = plot;
    const summaryRef = Summary.ref(workspaceId, plotId);
    const hasTheseBadges = (snapshot) => isDeepStrictEqual(snapshot.get('risk'), badges);
    // Two transactions that both read a document and then write it wait on each other for seconds.
    // So this one reads the summary only to confirm that it need not be written.
    const [summary, members] = await Promise.all([summaryRef.get(), Member.list(workspaceId)]);

    await getFirestore().runTransaction(async (transaction) => {
      const stored = await transaction.get(Plot.ref(workspaceId, plotId));
      if (!stored.exists || riskBasis(Plot.fromSnapshot(stored)) !== risks.basis) return;
      const audience = await Alert.readAudience(transaction, members, plot);
      const workspaceIsDeleted = audience.length === 0;
      if (workspaceIsDeleted) return;
      const summaryStands =
        hasTheseBadges(summary) && hasTheseBadges(await transaction.get(summaryRef));

      transaction.set(forecasts.ref(workspaceId, plotId), stamped({ plotId, ...weather }));
      transaction.set(Risk.ref(workspaceId, plotId), stamped({ plotId, ...risks }));
      Alert.writeRisk(transaction, audience, plot, alerts);
      // Every phone in the workspace reads a summary again when it is written.
      if (summaryStands) return;
      transaction.set(summaryRef, stamped({ plotId, risk: badges }), { merge: true });
    });
  },
};
