import { Refusal } from '@leafwall/core/records/Refusal.js';
import { MEMBER_ROLES } from '@leafwall/core/records/roles.js';
import { exportRequestSchema } from '@leafwall/core/records/schemas/exportRequest.js';
import { id } from '@leafwall/core/records/schemas/fields.js';
import { canBeMixed } from '@leafwall/core/spraying/tankMix.js';
import { array } from 'yup';
import { Operation } from '../models/Operation.js';
import { Plot } from '../models/Plot.js';
import { Sprayer } from '../models/Sprayer.js';
import { handOver } from '../services/exports/handOver.js';

/** More than one spray can be saved on. */
const MOST_PLOTS = 1200;

async function readSpray(workspaceId, operationId) {
  const operation = await Operation.get(workspaceId, operationId);
  if (!canBeMixed(operation)) throw new Refusal('tankSheet.incomplete');
  return { ...operation, plot: await Plot.get(workspaceId, operation.plotId) };
}

export const exportTankSheet = {
  roles: MEMBER_ROLES,
  input: exportRequestSchema
    .pick(['language', 'units'])
    .shape({ operationIds: array(id()).required().min(1).max(MOST_PLOTS) }),
  async handle({ workspaceId, operationIds, ...reader }, { media, clock }) {
    const [{ tankSheetFile }, sprayers, ...read] = await Promise.all([
      import('../services/exports/tankSheetFile.js'),
      Sprayer.list(workspaceId),
      ...[...new Set(operationIds)].map((operationId) => readSpray(workspaceId, operationId)),
    ]);
    const sprays = read.map((spray) => ({
      ...spray,
      savedSprayer: sprayers.find((saved) => saved.id === spray.sprayer?.id),
    }));
    return handOver(await tankSheetFile(sprays, reader), workspaceId, { media, now: clock.now() });
  },
};
