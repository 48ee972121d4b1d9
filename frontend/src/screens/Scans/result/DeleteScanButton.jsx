import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../../components/buttons/ActionButton';
import FailureNotice from '../../../components/status/FailureNotice';
import { useRecordWriter } from '../../../hooks/data/useRecordWriter';
import { useAction } from '../../../hooks/useAction';
import { useConfirm } from '../../../hooks/useConfirm';

export default function DeleteScanButton({ scan }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const writer = useRecordWriter();

  const { run, failure } = useAction(async () => {
    const sure = await confirm({
      title: t('scans.delete.title'),
      message: t('scans.delete.message'),
      confirmLabel: t('common.delete'),
    });
    if (!sure) return;
    await writer.remove('scans', scan.id);
    navigation.goBack();
  });

  return (
    <>
      <FailureNotice failure={failure} />
      <ActionButton
        kind="destroy"
        label={t('scans.delete.action')}
        icon="trash-outline"
        onPress={run}
      />
    </>
  );
}
