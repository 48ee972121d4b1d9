import { outdatedBy } from '@leafwall/core/maps/mapBasis.js';
import { layerOf } from '@leafwall/core/records/schemas/map.js';
import { useMemo } from 'react';
import { useCallable } from '../data/useCallable';
import { useMediaFile } from '../data/useMediaFile';
import { useRecords } from '../data/useRecords';
import { useLoaded } from '../useLoaded';
import { useServices } from '../useServices';

async function readJson(files, uri) {
  const bytes = await files.readBytes(uri);
  return JSON.parse(new TextDecoder().decode(bytes));
}

function useShapes(key) {
  const { files } = useServices();
  const { uri, ...download } = useMediaFile(key);
  const read = useMemo(() => (uri ? () => readJson(files, uri) : null), [files, uri]);
  const reading = useLoaded(read);
  const { failure, retry } = download.failure ? download : reading;
  return { zones: reading.value ?? [], failure, retry };
}

/** An outdated map holds wrong numbers, so it is withheld: `map` is null and `outdated` says why. */
function useLayer(layer, plot, maps, scans) {
  const stored = maps.find((candidate) => layerOf(candidate) === layer);
  const outdated = stored ? outdatedBy(stored, plot, scans) : null;
  const map = stored && !outdated ? stored : null;
  return { map, stored, outdated, shapes: useShapes(map?.fileKeys.shapes) };
}

/** A plot's maps by layer. All are fetched at once, so that each then opens with no signal. */
export function useMaps(plot) {
  const call = useCallable();
  const maps = useRecords('maps', plot.id);
  const scans = useRecords('scans', plot.id);
  return {
    layers: {
      lai: useLayer('lai', plot, maps.records, scans.records),
      trv: useLayer('trv', plot, maps.records, scans.records),
      prescription: useLayer('prescription', plot, maps.records, scans.records),
    },
    scans: scans.records,
    loading: maps.loading || scans.loading,
    failure: maps.failure ?? scans.failure,
    retry: maps.retry,
    build: (recipe) => call('buildMap', { ...recipe, plotId: plot.id }),
  };
}
