import { useTranslation } from 'react-i18next';
import ActionButton from '../../../components/buttons/ActionButton';
import FailureNotice from '../../../components/status/FailureNotice';
import { useSyncState } from '../../../hooks/data/useSyncState';
import { useExport } from '../../../hooks/exports/useExport';
import { useAction } from '../../../hooks/useAction';
import { useFormat } from '../../../hooks/useFormat';
import ConnectionNotice from '../../Export/ConnectionNotice';
import { usesDecimalComma } from '../../Export/exportContents';

export default function ShareButtons({ range }) {
  const { t } = useTranslation();
  const decimalComma = usesDecimalComma(useFormat());
  const { online } = useSyncState();
  const shareExport = useExport();
  const shareAs = (format) => () =>
    shareExport({ format, contents: ['sprays'], decimalComma, ...range });
  const pdf = useAction(shareAs('register'));
  const csv = useAction(shareAs('csv'));
  const button = (action, format) => ({
    icon: 'share-outline',
    label: t('exports.export', { format }),
    busy: action.busy,
    disabled: !online || pdf.busy || csv.busy,
    onPress: action.run,
  });

  return (
    <>
      <ConnectionNotice />
      <ActionButton {...button(pdf, t('exports.format.pdf'))} />
      <FailureNotice failure={pdf.failure} />
      <ActionButton kind="tinted" {...button(csv, t('exports.format.csv'))} />
      <FailureNotice failure={csv.failure} />
    </>
  );
}
