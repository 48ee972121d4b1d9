import { useTranslation } from 'react-i18next';
import NoticeBox from '../../components/NoticeBox';
import { useFormat } from '../../hooks/useFormat';
import { usePlot } from '../../hooks/usePlot';

export default function UnfinishedNotice({ draft, action }) {
  const { t } = useTranslation();
  const when = useFormat().dateTime(draft.capturedAt, usePlot().timeZone);
  return (
    <NoticeBox
      title={t('scans.unfinished.title')}
      message={t('scans.unfinished.saved', { count: draft.photoCount, when })}
      action={action}
    />
  );
}
