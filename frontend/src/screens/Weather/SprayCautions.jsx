import { isInBloom } from '@leafwall/core/advice/modelChoice.js';
import { useTranslation } from 'react-i18next';
import Words from '../../components/content/Words';
import NoticeBox from '../../components/status/NoticeBox';
import { usePlot } from '../../hooks/plots/usePlot';

/** Good weather is not permission. */
export default function SprayCautions({ today }) {
  const { t } = useTranslation();
  const plot = usePlot();
  return (
    <>
      {isInBloom(plot, today) && (
        <NoticeBox tone="caution" icon="flower-outline" message={t('weather.bees')} />
      )}
      <Words variant="caption">{t('weather.labelPrevails')}</Words>
    </>
  );
}
