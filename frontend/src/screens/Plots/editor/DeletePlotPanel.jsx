import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../../components/buttons/ActionButton';
import RecordCounts from '../../../components/content/RecordCounts';
import Words from '../../../components/content/Words';
import SlideUpPanel from '../../../components/layout/SlideUpPanel';
import FailureNotice from '../../../components/status/FailureNotice';
import NoticeBox from '../../../components/status/NoticeBox';
import { useRecordWriter } from '../../../hooks/data/useRecordWriter';
import { usePlotCounts } from '../../../hooks/plots/usePlotCounts';
import { useAction } from '../../../hooks/useAction';

export default function DeletePlotPanel({ plot, sketch, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const writer = useRecordWriter();
  const counts = usePlotCounts(plot.id);

  const deletion = useAction(async () => {
    await writer.remove('plots', plot.id);
    navigation.popToTop();
    await sketch.clear();
  });

  function exportFirst() {
    onClose();
    navigation.navigate('Export', { plotId: plot.id, everything: true });
  }

  return (
    <SlideUpPanel
      title={t('plots.delete.title')}
      onClose={onClose}
      footer={
        <>
          <FailureNotice failure={deletion.failure} />
          <ActionButton
            kind="tinted"
            icon="share-outline"
            label={t('plots.delete.exportFirst')}
            onPress={exportFirst}
          />
          <ActionButton
            kind="destroy"
            icon="trash-outline"
            label={t('plots.delete.confirm')}
            busy={deletion.busy}
            onPress={deletion.run}
          />
        </>
      }
    >
      <Words>{t('plots.delete.message', { name: plot.name })}</Words>
      <RecordCounts counts={counts} />
      {counts.sprays !== 0 && <NoticeBox tone="caution" message={t('plots.delete.keepSprays')} />}
    </SlideUpPanel>
  );
}
