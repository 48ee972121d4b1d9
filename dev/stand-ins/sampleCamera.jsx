import SampleViewfinder from './SampleViewfinder';

const asPhoto = (uri) => ({ uri, width: 720, height: 960, focal35mm: null, isSample: true });

/** A camera that sees the walk in `uris` and, for a single photo, `closeUpUri`. */
export function createSampleCamera({ uris, closeUpUri = uris[0], granted = true }) {
  const walk = uris.map(asPhoto);
  const closeUp = [asPhoto(closeUpUri)];
  let allowed = granted;

  return {
    hasAccess: async () => allowed,
    requestAccess: async () => allowed,
    /** As if the user had switched the camera on or off in the phone's settings. */
    allow(switchedOn = true) {
      allowed = switchedOn;
    },
    Viewfinder: ({ mode = 'single', ...props }) => (
      <SampleViewfinder samples={mode === 'single' ? closeUp : walk} mode={mode} {...props} />
    ),
  };
}
