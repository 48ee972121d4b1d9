import { useTranslation } from 'react-i18next';
import ActionButton from '../../../components/buttons/ActionButton';
import ScrollPage from '../../../components/layout/ScrollPage';
import FailureNotice from '../../../components/status/FailureNotice';
import FailureState from '../../../components/status/FailureState';
import { useRole } from '../../../hooks/account/useRole';
import { useCallable } from '../../../hooks/data/useCallable';
import { useAction } from '../../../hooks/useAction';
import { failureOf } from '../../../utils/failureOf';
import { needsNewWalk } from '../scanState';
import TapeButton from '../tape/TapeButton';
import CorrectMarkerButton from './CorrectMarkerButton';
import NewScanButton from './NewScanButton';

export default function FailedScan({ scan, plot, children }) {
  const { t } = useTranslation();
  const { canEdit } = useRole();
  const call = useCallable();
  const retry = useAction(() => call('retryScan', { scanId: scan.id }));

  return (
    <ScrollPage>
      <FailureState title={t('scans.result.failed')} failure={failureOf(scan)}>
        <FailureNotice failure={retry.failure} />
        <NewScanButton
          kind={needsNewWalk(scan) ? 'solid' : 'tinted'}
          label={t('scans.result.scanAgain')}
        />
        {canEdit && (
          <ActionButton
            kind={needsNewWalk(scan) ? 'tinted' : 'solid'}
            label={t('common.retry')}
            icon="refresh-outline"
            busy={retry.busy}
            onPress={retry.run}
          />
        )}
        <TapeButton plot={plot} />
        <CorrectMarkerButton scan={scan} />
        {children}
      </FailureState>
    </ScrollPage>
  );
}
