import { observationPhotoKey } from '@leafwall/core/records/mediaKeys.js';
import { useRecordWriter } from '../data/useRecordWriter';
import { useServices } from '../useServices';

/** Saves an observation on the phone and queues its photo to be identified. Resolves with its id. */
export function useSaveObservation({ workspaceId, id: plotId }) {
  const { newId } = useServices();
  const writer = useRecordWriter();

  return function save({ photo: { uri, capturedAt }, ...fields }) {
    const id = newId();
    const key = observationPhotoKey({ workspaceId, plotId, id });
    const upload = {
      files: [{ key, uri, contentType: 'image/jpeg' }],
      finish: { name: 'diagnoseObservation', data: { observationId: id } },
    };
    return writer.create('observations', { plotId, capturedAt, ...fields }, { id, upload });
  };
}
