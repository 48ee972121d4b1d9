import { useTranslation } from 'react-i18next';
import { scanSchema } from '@leafwall/core/records/schemas/captures.js';
import Form from '../../../components/forms/Form';
import MeasureField from '../../../components/forms/MeasureField';
import SubmitButton from '../../../components/forms/SubmitButton';
import AnswerPage from '../../../components/layout/AnswerPage';
import Panel from '../../../components/layout/Panel';
import PlaceNotice from '../../../components/map/PlaceNotice';
import FailureNotice from '../../../components/status/FailureNotice';
import { usePlot } from '../../../hooks/plots/usePlot';
import { useShareMarker } from '../../../hooks/scans/useShareMarker';
import LabelField from '../LabelField';
import UnfinishedNotice from '../UnfinishedNotice';
import WalkSteps from './WalkSteps';

const schema = scanSchema.pick(['markerSideMm', 'label']);

/** What to do before the camera opens, and the way back into an unfinished walk. */
export default function WalkGuide({ walk, markerSideMm, onStart, onDiscard }) {
  const { t } = useTranslation();
  const plot = usePlot();
  const shareMarker = useShareMarker();
  const startLabel = walk.draft ? t('scans.unfinished.continue') : t('scans.guide.start');

  return (
    <Form
      schema={schema}
      initialValues={{ markerSideMm, label: walk.draft?.label }}
      onSubmit={onStart}
    >
      <AnswerPage footer={<SubmitButton label={startLabel} icon="camera-outline" />}>
        {walk.draft && (
          <UnfinishedNotice
            draft={walk.draft}
            action={{ label: t('scans.discard.action'), onPress: onDiscard }}
          />
        )}
        {!walk.locating && <PlaceNotice place={walk.place} plot={plot} />}
        <WalkSteps plot={plot} />
        <Panel
          icon="qr-code-outline"
          title={t('scans.marker.title')}
          link={{ label: t('scans.marker.print'), onPress: shareMarker.run }}
        >
          <FailureNotice failure={shareMarker.failure} />
          <MeasureField
            name="markerSideMm"
            quantity="markerSide"
            label={t('scans.marker.side')}
            hint={t('scans.marker.sideHint')}
          />
        </Panel>
        <Panel>
          <LabelField />
        </Panel>
      </AnswerPage>
    </Form>
  );
}
