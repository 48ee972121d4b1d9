import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/buttons/ActionButton';
import RecordCounts from '../../components/content/RecordCounts';
import Words from '../../components/content/Words';
import SlideUpPanel from '../../components/layout/SlideUpPanel';
import FailureNotice from '../../components/status/FailureNotice';
import NoticeBox from '../../components/status/NoticeBox';
import { useRecordWriter } from '../../hooks/data/useRecordWriter';
import { usePlotCounts } from '../../hooks/plots/usePlotCounts';
import { useAction } from '../../hooks/useAction';
import { someNames } from '../../utils/someNames';

export default function DeletePlotsPanel({ plots, onDeleted, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const writer = useRecordWriter();
  const counts = usePlotCounts(plots);
  const count = plots.length;

  const deletion = useAction(async () => {
    await writer.saveEach(plots.map(({ id }) => ({ kind: 'remove', collection: 'plots', id })));
    onDeleted();
  });

  function exportFirst() {
    onClose();
    navigation.navigate('Export', {
      plotId: count === 1 ? plots[0].id : undefined,
      everything: true,
    });
  }

  return (
    <SlideUpPanel
      title={t('plots.delete.title', { count })}
      onClose={onClose}
      footer={
        <>
          <FailureNotice failure={deletion.failure} />
          <ActionButton
            kind="tinted"
            icon="share-outline"
            label={t('plots.delete.exportFirst', { count })}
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
      <Words>{t('plots.delete.message', { count, names: someNames(plots) })}</Words>
      <RecordCounts counts={counts} />
      {counts.sprays !== 0 && <NoticeBox tone="caution" message={t('plots.delete.keepSprays')} />}
    </SlideUpPanel>
  );
}
