import { COUNTED_PLOT_COLLECTIONS } from '@leafwall/core/records/kinds.js';
import { selectWorkspaceId } from '../../sync/selectors';
import { selectRecords } from '../../sync/selectRecords';
import { useKeptValue } from '../data/useKeptValue';
import { useRecords } from '../data/useRecords';
import { useRecordWriter } from '../data/useRecordWriter';
import { useUserState } from '../data/useUserState';

/**
 * Adds plots from a file, and remembers the last file's so that they can be taken back. Those
 * `inUse` have gained a tape measure or a record, such as a spray, and `undo` leaves them.
 */
export function useLastImport() {
  const writer = useRecordWriter();
  const workspaceId = useUserState(selectWorkspaceId);
  const { value: last, save } = useKeptValue(`lastImport-${workspaceId}`);
  const work = useUserState((state) =>
    COUNTED_PLOT_COLLECTIONS.map((collection) => selectRecords(state, { workspaceId, collection })),
  );

  const importedIds = new Set(last?.plotIds);
  const workedIds = new Set(work.flatMap(({ records }) => records.map(({ plotId }) => plotId)));
  const plots = useRecords('plots').records.filter(({ id }) => importedIds.has(id));
  const isInUse = ({ id, tape }) => workedIds.has(id) || Boolean(tape);
  const unused = plots.filter((plot) => !isInUse(plot));

  return {
    fileName: last?.fileName,
    inUse: plots.filter(isInUse),
    unused,
    canUndo: work.every(({ loading, failure }) => !loading && !failure),

    async add(file, newPlots) {
      const earlierIds = last?.fileId === file.id ? last.plotIds : [];
      const ids = await writer.createMany('plots', newPlots);
      await save({ fileId: file.id, fileName: file.name, plotIds: [...earlierIds, ...ids] });
    },

    async undo() {
      await writer.saveEach(unused.map(({ id }) => ({ kind: 'remove', collection: 'plots', id })));
      await save(null);
    },
  };
}
