import { countsManyGapsAsCanopy } from '@leafwall/core/canopy/canopy.js';
import { formOf } from '@leafwall/core/canopy/plotForm.js';
import { useTranslation } from 'react-i18next';
import PlaceNotice from '../../../components/map/PlaceNotice';
import FailureNotice from '../../../components/status/FailureNotice';
import NoticeBox from '../../../components/status/NoticeBox';
import { useRole } from '../../../hooks/account/useRole';
import { useCallable } from '../../../hooks/data/useCallable';
import { useRecordWriter } from '../../../hooks/data/useRecordWriter';
import { useAction } from '../../../hooks/useAction';
import { useFailureText } from '../../../hooks/useFailureText';
import { useFormat } from '../../../hooks/useFormat';
import { failureOf } from '../../../utils/failureOf';
import { isByEarlierMethod } from '../scanState';

/** A caution with one thing that an editor can do about it. */
function Caution({ message, remedy, onRemedy }) {
  const { canEdit } = useRole();
  const { run, failure } = useAction(onRemedy);
  return (
    <>
      <NoticeBox
        tone="caution"
        message={message}
        action={canEdit && { label: remedy, onPress: run }}
      />
      <FailureNotice failure={failure} />
    </>
  );
}

/** What to know about a ready scan before spraying by it. */
export default function ScanNotices({ scan, plot }) {
  const { t } = useTranslation();
  const format = useFormat();
  const textOf = useFailureText();
  const call = useCallable();
  const writer = useRecordWriter();

  if (scan.sample) return <NoticeBox message={t('scans.sample.note')} />;
  return (
    <>
      {isByEarlierMethod(scan) && (
        <Caution
          message={
            scan.error
              ? t('scans.earlier.kept', { cause: textOf(failureOf(scan)) })
              : t('scans.earlier.note')
          }
          remedy={t('scans.earlier.measureAgain')}
          onRemedy={() => call('remeasureScan', { scanId: scan.id })}
        />
      )}
      {formOf(plot) === 'hedge' && countsManyGapsAsCanopy(scan, plot) && (
        <Caution
          message={t('scans.result.manyGaps', {
            share: format.measure('percent', 100 * scan.gapShare),
          })}
          remedy={t('scans.result.chooseTrees')}
          onRemedy={() => writer.update('plots', plot.id, { form: 'trees' })}
        />
      )}
      <PlaceNotice place={scan} plot={plot} />
    </>
  );
}
