import markerPdf from '../../../assets/marker.pdf';
import { useUserFolder } from '../data/useUserFolder';
import { useAction } from '../useAction';
import { useServices } from '../useServices';

/** Opens the share sheet on the printable marker. It ships with the app, so this works offline. */
export function useShareMarker() {
  const { files } = useServices();
  const path = `${useUserFolder()}/leafwall-marker.pdf`;

  return useAction(async () => {
    await files.keep(await files.assetUri(markerPdf), path);
    await files.share(path, { mimeType: 'application/pdf' });
  });
}
