import { recordPrefix } from '@leafwall/core/records/mediaKeys.js';
import { EDITING_ROLES } from '@leafwall/core/records/roles.js';
import { mapRecipeSchema } from '@leafwall/core/records/schemas/map.js';
import { randomUUID } from 'node:crypto';
import { MapProduct } from '../models/MapProduct.js';
import { Plot } from '../models/Plot.js';
import { Scan } from '../models/Scan.js';

export const buildMap = {
  roles: EDITING_ROLES,
  input: mapRecipeSchema,
  async handle({ workspaceId, plotId, ...recipe }, { media, clock }) {
    const [{ makeMap }, plot, scans] = await Promise.all([
      import('../services/maps/makeMap.js'),
      Plot.get(workspaceId, plotId),
      Scan.listForPlot(workspaceId, plotId),
    ]);
    const { fields, shapesFile } = makeMap(recipe, plot, scans);
    const id = MapProduct.idOf(fields);

    // Phones keep files by key, so each build needs a key of its own.
    const key = `${recordPrefix('maps', { workspaceId, plotId, id })}${randomUUID()}.json`;
    await media.put(key, shapesFile, { contentType: 'application/json' });

    const replaced = await MapProduct.find(workspaceId, id);
    const map = { ...fields, fileKeys: { shapes: key }, createdAt: clock.now() };
    try {
      await MapProduct.set(workspaceId, id, map);
    } catch (failure) {
      await media.remove(key);
      throw failure;
    }
    if (replaced) await media.remove(replaced.fileKeys.shapes);
    return { mapId: id };
  },
};
