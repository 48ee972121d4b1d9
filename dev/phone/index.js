import { launch } from '@leafwall/frontend/launch';
import { createPhoneServices } from '@leafwall/frontend/src/services/createPhoneServices';
import { basics } from '@leafwall/frontend/src/services/device/basics';
import { createMapboxSurface } from '@leafwall/frontend/src/services/device/MapboxSurface';
import { storedSession } from '@leafwall/frontend/src/services/firebase/storedSession';
import Constants from 'expo-constants';
import { connectEmulators } from '../stand-ins/connectEmulators';
import FaultPanel from '../stand-ins/FaultPanel';
import { createFaults, withFaults } from '../stand-ins/faults';
import { mendEmulatorStream } from '../stand-ins/mendEmulatorStream';
import { privacyPolicyUrl } from '../stand-ins/samplePrivacyPolicy';
import SvgMap from '../stand-ins/SvgMap';

// The emulators run on the computer that served this bundle.
const [host] = Constants.expoConfig.hostUri.split(':');
const firebase = connectEmulators({ host, persistence: storedSession(basics.storage) });
const faults = createFaults(firebase);
const mapboxToken = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;

const services = {
  ...mendEmulatorStream(createPhoneServices(firebase)),
  MapSurface: mapboxToken ? createMapboxSurface(mapboxToken) : SvgMap,
  privacyPolicyUrl,
};

launch(withFaults(services, faults), <FaultPanel faults={faults} />);
