import SyncBanner from '../components/status/SyncBanner';
import CrashGuard from './CrashGuard';
import OpenPlot from './OpenPlot';

export default function ScreenFrame({ route, navigation, signedIn, children }) {
  const plotId = route.params?.plotId;
  return (
    <CrashGuard navigation={navigation}>
      {signedIn && route.name !== 'UnsentWork' && <SyncBanner />}
      {plotId ? (
        <OpenPlot plotId={plotId} onLeave={() => navigation.popToTop()}>
          {children}
        </OpenPlot>
      ) : (
        children
      )}
    </CrashGuard>
  );
}
