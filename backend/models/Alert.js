import { SCAN_ALERT_HOURS } from '@leafwall/core/records/alerts.js';
import { alertsPath } from '@leafwall/core/records/paths.js';
import { addHours } from '@leafwall/core/time/days.js';
import { getFirestore } from 'firebase-admin/firestore';
import { Member } from './Member.js';
import { Scan } from './Scan.js';
import { User } from './User.js';

const alertsOf = (userId) => getFirestore().collection(alertsPath(userId));
const about = (plot) => ({ workspaceId: plot.workspaceId, plotId: plot.id, plotName: plot.name });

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

  /** Those of `members` who still are. Reading each locks less than a query for them would. */
  async readAudience(transaction, members) {
    const audience = await Promise.all(
      members.map(async ({ workspaceId, id: userId }) => {
        const [member, user] = await transaction.getAll(
          Member.ref(workspaceId, userId),
          User.ref(userId),
        );
        return member.exists && { userId, riskAlerts: user.get('riskAlerts') };
      }),
    );
    return audience.filter(Boolean);
  },

  /** One record holds all of a plot's alert `days`, so a new forecast withdraws the old ones. */
  writeRisk(transaction, audience, plot, days) {
    for (const { userId, riskAlerts } of audience) {
      const ref = alertsOf(userId).doc(`risk_${plot.workspaceId}_${plot.id}`);
      if (riskAlerts && days.length > 0)
        transaction.set(ref, { kind: 'risk', ...about(plot), days });
      else transaction.delete(ref);
    }
  },
};
