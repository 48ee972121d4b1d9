import { closedRange } from '@leafwall/core/records/exportedRecords.js';
import { MEMBER_ROLES } from '@leafwall/core/records/roles.js';
import { exportRequestSchema } from '@leafwall/core/records/schemas/exportRequest.js';
import { Dose } from '../models/Dose.js';
import { Holder } from '../models/Holder.js';
import { MapProduct } from '../models/MapProduct.js';
import { Observation } from '../models/Observation.js';
import { Operation } from '../models/Operation.js';
import { Plot } from '../models/Plot.js';
import { Risk } from '../models/Risk.js';
import { Scan } from '../models/Scan.js';
import { Trap } from '../models/Trap.js';
import { TrapCount } from '../models/TrapCount.js';
import { User } from '../models/User.js';
import { Workspace } from '../models/Workspace.js';
import { handOver } from '../services/exports/handOver.js';

const MODELS = {
  scans: Scan,
  observations: Observation,
  doses: Dose,
  operations: Operation,
  holders: Holder,
  maps: MapProduct,
  risks: Risk,
  traps: Trap,
  trapCounts: TrapCount,
};

const COLLECTIONS_BY_CONTENT = {
  lai: ['maps', 'scans'],
  trv: ['maps', 'scans'],
  prescription: ['maps', 'scans'],
  scans: ['scans'],
  risk: ['risks'],
  observations: ['observations'],
  doses: ['doses'],
  operations: ['operations'],
  sprays: ['operations', 'holders'],
  trapCounts: ['traps', 'trapCounts'],
};

function readCollection(name, request) {
  const { workspaceId, plotId, contents } = request;
  if (plotId && name !== 'holders') return MODELS[name].listForPlot(workspaceId, plotId);
  // One year's register should not cost the reading of ten.
  const isRegister = name === 'operations' && !contents.includes('operations');
  return isRegister
    ? Operation.listDone(workspaceId, closedRange(request))
    : MODELS[name].list(workspaceId);
}

/** The plots and the collections that the chosen contents are made from, by name. */
async function readRecords(request) {
  const { workspaceId, plotId, contents } = request;
  const plots = plotId ? [await Plot.get(workspaceId, plotId)] : await Plot.list(workspaceId);
  const names = new Set(contents.flatMap((content) => COLLECTIONS_BY_CONTENT[content]));
  const lists = await Promise.all(
    [...names].map(async (name) => [name, await readCollection(name, request)]),
  );
  return { plots, ...Object.fromEntries(lists) };
}

export const exportFile = {
  roles: MEMBER_ROLES,
  input: exportRequestSchema,
  async handle(request, { userId, media, clock }) {
    const [{ makeExport }, records, workspace, author] = await Promise.all([
      import('../services/exports/makeExport.js'),
      readRecords(request),
      Workspace.find(request.workspaceId),
      User.find(userId),
    ]);
    const now = clock.now();
    const file = await makeExport(request, { ...records, workspace, author }, { media, now });
    return handOver(file, request.workspaceId, { media, now });
  },
};
