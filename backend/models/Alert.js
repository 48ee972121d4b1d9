import { isDeepStrictEqual } from 'node:util';
import { SCAN_ALERT_HOURS } from '@leafwall/core/records/alerts.js';
import { alertsPath } from '@leafwall/core/records/paths.js';
import { addHours } from '@leafwall/core/time/days.js';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { Member } from './Member.js';
import { Scan } from './Scan.js';

const alertsOf = (userId) => getFirestore().collection(alertsPath(userId));
const riskAlertOf = (userId, plot) => alertsOf(userId).doc(`risk_${plot.workspaceId}_${plot.id}`);

const about = (plot) => ({
  workspaceId: plot.workspaceId,
  plotId: plot.id,
  plotName: plot.name,
  updatedAt: FieldValue.serverTimestamp(),
});

function alreadySays(held, plot, days) {
  if (!held) return days.length === 0;
  return 'updatedAt' in held && held.plotName === plot.name && isDeepStrictEqual(held.days, days);
}

/** Outside a transaction, whose lock on the query would hold up a scan that ends at the same time. */
async function dropOldScanAlerts(userId, now) {
  const expired = alertsOf(userId).where('finishedAt', '<', addHours(now, -SCAN_ALERT_HOURS));
  const { docs } = await expired.get();
  // An alert that has been renewed since fails its condition, and stays.
  await Promise.allSettled(
    docs.map(({ ref, updateTime }) => ref.delete({ lastUpdateTime: updateTime })),
  );
}

/** What a user's phone should announce. Ids are fixed, so repeated work makes no second alert. */
export const Alert = {
  /** Tells whoever made the scan that it is ready or has failed, and drops their old news. */
  async scanFinished(scan, plot) {
    const finishedAt = scan.updatedAt;
    await dropOldScanAlerts(scan.ownerId, finishedAt);
    await getFirestore().runTransaction(async (transaction) => {
      const [stored, member] = await transaction.getAll(
        Scan.ref(plot.workspaceId, scan.id),
        Member.ref(plot.workspaceId, scan.ownerId),
      );
      if (!stored.exists || !member.exists) return;
      transaction.set(alertsOf(scan.ownerId).doc(`scan_${plot.workspaceId}_${scan.id}`), {
        kind: scan.status === 'ready' ? 'scanReady' : 'scanFailed',
        ...about(plot),
        scanId: scan.id,
        jobId: scan.jobId,
        finishedAt,
      });
    });
  },

  /** The ids of the workspaces in which someone wants risk alerts. */
  async listAlertedWorkspaces() {
    const [users, members] = await Promise.all([
      getFirestore().collection('users').where('riskAlerts', '==', true).select().get(),
      getFirestore().collectionGroup('members').select('workspaceId').get(),
    ]);
    const userIds = new Set(users.docs.map(({ id }) => id));
    const alerted = members.docs.filter(({ id }) => userIds.has(id));
    return [...new Set(alerted.map((member) => member.get('workspaceId')))];
  },

  /**
   * Those of `members` who still belong, each with the alert `held` for the plot. Reading each locks
   * less than a query would. The alert is read outside the transaction, because two that read and
   * then write one document wait on each other for seconds.
   */
  async readAudience(transaction, members, plot) {
    const audience = await Promise.all(
      members.map(async ({ workspaceId, id: userId }) => {
        const [member, alert] = await Promise.all([
          transaction.get(Member.ref(workspaceId, userId)),
          riskAlertOf(userId, plot).get(),
        ]);
        return member.exists && { userId, held: alert.data() };
      }),
    );
    return audience.filter(Boolean);
  },

  /**
   * One record holds all of a plot's alert `days`. Phones read only the records that were written
   * since they last looked, so one is written only when it changes, and is withdrawn by emptying
   * it. Members with alerts off get it too, so that switching them on takes effect at once.
   */
  writeRisk(transaction, audience, plot, days) {
    for (const { userId, held } of audience) {
      if (alreadySays(held, plot, days)) continue;
      transaction.set(riskAlertOf(userId, plot), { kind: 'risk', ...about(plot), days });
    }
  },
};
