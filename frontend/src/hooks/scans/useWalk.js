import { useEffect, useRef } from 'react';
import { scanPhotoKeys } from '@leafwall/core/records/mediaKeys.js';
import { placeOfWalk, startWalk, withFilm, withPhoto } from '../../services/capture/walkDraft';
import { useRecordWriter } from '../data/useRecordWriter';
import { usePlotPosition } from '../plots/usePlotPosition';
import { useServices } from '../useServices';
import { useWalkDraft } from './useWalkDraft';

/** The plot's unfinished scan. Each photo or film is saved as it comes, so closing the app loses none. */
export function useWalk(plot, label) {
  const { clock, files, newId, photos } = useServices();
  const { loading, draft, save, clear, folder } = useWalkDraft(plot);
  const { place, locating } = usePlotPosition(plot);
  const writer = useRecordWriter();

  // One press of the shutter spans many renders, so it reads the walk and the place from here.
  const savedWalk = useRef(null);
  const livePlace = useRef(place);
  useEffect(() => {
    livePlace.current = place;
  }, [place]);

  const moment = () => ({ now: clock.now(), place: livePlace.current });
  const pathOf = (walk, number) => `${folder}/${walk.scanId}-${number}.jpg`;
  const filmPath = `${folder}/film.mov`;
  const currentWalk = () =>
    savedWalk.current ?? draft ?? startWalk({ scanId: newId(), ...moment() });

  async function saveWalk(walk) {
    await save({ ...walk, label });
    savedWalk.current = walk;
  }

  async function add(photo) {
    const walk = withPhoto(currentWalk(), photo, moment());
    await files.keep(photo.uri, pathOf(walk, walk.photoCount));
    await saveWalk(walk);
    photos.discard(photo);
  }

  const savedFilm = {
    async save({ uri }) {
      await files.keep(uri, filmPath);
      await saveWalk(withFilm(currentWalk(), moment()));
    },
    open: async () => ({ ...currentWalk().film, uri: await files.uriOf(filmPath) }),
    async remove() {
      await saveWalk({ ...currentWalk(), film: null });
      await files.remove(filmPath);
    },
  };

  async function discard() {
    savedWalk.current = null;
    await clear();
  }

  /** Queues the walk as a scan, and returns its id. */
  async function finish(markerSideMm) {
    const walk = currentWalk();
    const { scanId: id, capturedAt, photoCount, focal35mm } = walk;
    const scan = { plotId: plot.id, capturedAt, photoCount, focal35mm, markerSideMm, label };
    const keys = scanPhotoKeys({ ...scan, id, workspaceId: plot.workspaceId });
    const fileAt = async (key, index) => ({
      key,
      uri: await files.uriOf(pathOf(walk, index + 1)),
      contentType: 'image/jpeg',
    });
    const upload = {
      files: await Promise.all(keys.map(fileAt)),
      finish: { name: 'startScan', data: { scanId: id } },
    };
    await writer.create('scans', { ...scan, ...placeOfWalk(walk, moment()) }, { id, upload });
    await discard();
    return id;
  }

  const placeToSave = draft ? placeOfWalk(draft, { now: clock.now(), place }) : place;
  return {
    loading,
    draft,
    photoCount: draft?.photoCount ?? 0,
    lastPhotoPath: draft?.photoCount > 0 ? pathOf(draft, draft.photoCount) : null,
    place: placeToSave,
    locating: locating && placeToSave === place,
    add,
    savedFilm,
    discard,
    finish,
  };
}
