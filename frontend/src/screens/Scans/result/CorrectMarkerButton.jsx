import { scanSchema } from '@leafwall/core/records/schemas/captures.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../../components/buttons/ActionButton';
import FormPanel from '../../../components/forms/FormPanel';
import MeasureField from '../../../components/forms/MeasureField';
import { useRole } from '../../../hooks/account/useRole';
import { useCallable } from '../../../hooks/data/useCallable';

const schema = scanSchema.pick(['markerSideMm']);

export default function CorrectMarkerButton({ scan }) {
  const { t } = useTranslation();
  const { canEdit } = useRole();
  const call = useCallable();
  const [correcting, setCorrecting] = useState(false);

  if (!canEdit || scan.sample) return null;
  return (
    <>
      <ActionButton
        kind="plain"
        icon="qr-code-outline"
        label={t('scans.marker.correct')}
        onPress={() => setCorrecting(true)}
      />
      {correcting && (
        <FormPanel
          title={t('scans.marker.correct')}
          schema={schema}
          initialValues={{ markerSideMm: scan.markerSideMm }}
          submit={{ label: t('scans.earlier.measureAgain'), icon: 'refresh-outline' }}
          onSubmit={({ markerSideMm }) => call('remeasureScan', { scanId: scan.id, markerSideMm })}
          onClose={() => setCorrecting(false)}
        >
          <MeasureField
            name="markerSideMm"
            quantity="markerSide"
            label={t('scans.marker.side')}
            hint={t('scans.marker.correctHint')}
          />
        </FormPanel>
      )}
    </>
  );
}
