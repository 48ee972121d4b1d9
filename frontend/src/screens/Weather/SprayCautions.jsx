import { useTranslation } from 'react-i18next';
import Words from '../../components/content/Words';
import NoticeBox from '../../components/status/NoticeBox';
import { usePlot } from '../../hooks/plots/usePlot';

/** Goes wherever a spraying window is shown: good weather is not permission. */
export default function SprayCautions() {
  const { t } = useTranslation();
  const { growthStage } = usePlot();
  return (
    <>
      {growthStage === 'bloom' && (
        <NoticeBox tone="caution" icon="flower-outline" message={t('weather.bees')} />
      )}
      <Words variant="caption">{t('weather.labelPrevails')}</Words>
    </>
  );
}
