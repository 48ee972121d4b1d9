import { useTranslation } from 'react-i18next';
import FactRow from '../../components/content/FactRow';
import Words from '../../components/content/Words';
import MeterBar from '../../components/status/MeterBar';
import StatusPill from '../../components/status/StatusPill';
import { tones } from '../../constants/colors';
import { useFormat } from '../../hooks/useFormat';
import SeasonCard from './SeasonCard';
import StartDatePanel from './StartDatePanel';

function Maturity({ season }) {
  const { t } = useTranslation();
  const format = useFormat();
  const maturePct = season?.ascosporesPct ?? null;
  if (maturePct === null) {
    return (
      <>
        <StatusPill tone="neutral" label={t(season ? 'season.unknown' : 'season.notWorkedOut')} />
        {season && <Words>{t('season.ascospores.lacksWeather')}</Words>}
      </>
    );
  }
  const label = t('season.ascospores.mature', { day: format.day(season.day, 'short') });
  return (
    <>
      <Words variant="label">{label}</Words>
      <MeterBar
        share={maturePct / 100}
        text={format.measure('percent', maturePct)}
        label={label}
        color={tones.info.mark}
      />
      <Words variant="caption">{t('season.ascospores.meaning')}</Words>
    </>
  );
}

export default function AscosporeCard({ plot: { greenTipOn }, today, risks }) {
  const { t } = useTranslation();
  const format = useFormat();
  const title = t('season.ascospores.title');
  return (
    <SeasonCard
      icon="leaf-outline"
      title={title}
      hasDate={greenTipOn !== null}
      renderEditor={(onClose) => (
        <StartDatePanel
          title={title}
          label={t('season.stage.greenTip')}
          hint={t('season.ascospores.greenTipHint')}
          day={greenTipOn}
          today={today}
          fieldsFor={(day) => ({ greenTipOn: day })}
          onClose={onClose}
        />
      )}
    >
      {greenTipOn ? (
        <>
          <Maturity season={risks?.season} />
          <FactRow name={t('season.stage.greenTip')} value={format.day(greenTipOn)} />
        </>
      ) : (
        <>
          <StatusPill tone="caution" label={t('season.needsDate')} />
          <Words>{t('season.ascospores.needsGreenTip')}</Words>
        </>
      )}
    </SeasonCard>
  );
}
