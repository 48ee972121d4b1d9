import { useTranslation } from 'react-i18next';
import NoticeBox from '../../components/status/NoticeBox';
import { usePlot } from '../../hooks/plots/usePlot';
import { useFormat } from '../../hooks/useFormat';

export default function UnfinishedNotice({ draft, action }) {
  const { t } = useTranslation();
  const when = useFormat().dateTime(draft.capturedAt, usePlot().timeZone);
  return (
    <NoticeBox
      title={t('scans.unfinished.title')}
      message={
        draft.film
          ? t('scans.unfinished.film', { when })
          : t('scans.unfinished.saved', { count: draft.photoCount, when })
      }
      action={action}
    />
  );
}
