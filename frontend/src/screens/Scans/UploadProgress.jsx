import { useTranslation } from 'react-i18next';
import MeterBar from '../../components/status/MeterBar';

export default function UploadProgress({ upload: { sent, total, share } }) {
  const { t } = useTranslation();
  return (
    <MeterBar
      share={share}
      text={t('scans.upload.count', { sent, total })}
      label={t('scans.upload.label')}
    />
  );
}
