import { isInBloom, seasonStart, USUAL_BLIGHT_NEARBY } from '@leafwall/core/advice/modelChoice.js';
import { useTranslation } from 'react-i18next';
import FactRow from '../../components/content/FactRow';
import Words from '../../components/content/Words';
import StatusPill from '../../components/status/StatusPill';
import { useFormat } from '../../hooks/useFormat';
import BloomPanel from './BloomPanel';
import SeasonCard from './SeasonCard';

function SuggestedStages({ stages }) {
  const { t } = useTranslation();
  const format = useFormat();
  const known = stages.filter(({ unknown }) => !unknown);
  return (
    <>
      <Words variant="label">{t('season.suggested')}</Words>
      {known.map(({ stage, day }) => (
        <FactRow
          key={stage}
          name={t(`season.stage.${stage}`)}
          value={day ? format.day(day, 'short') : t('season.notYet')}
        />
      ))}
      <Words variant="caption">
        {t(known.length < stages.length ? 'season.noSuggestion' : 'season.suggestedHint')}
      </Words>
    </>
  );
}

export default function BloomCard({ withFireBlight, plot, today, risks }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { bloomFrom, bloomTo } = plot;
  const inBloom = isInBloom(plot, today);
  const stages = risks?.season?.day >= seasonStart(plot, today) ? risks.season.stages : [];

  return (
    <SeasonCard
      icon="flower-outline"
      title={t(withFireBlight ? 'season.bloom.withFireBlight' : 'season.bloom.title')}
      hasDate={bloomFrom !== null}
      renderEditor={(onClose) => (
        <BloomPanel plot={plot} today={today} withFireBlight={withFireBlight} onClose={onClose} />
      )}
    >
      {inBloom && <StatusPill tone="info" label={t('terms.growthStage.bloom')} />}
      {!inBloom && !bloomFrom && withFireBlight && (
        <StatusPill tone="caution" label={t('season.needsDate')} />
      )}
      {plot.growthStage === 'bloom' && <Words>{t('season.bloom.byStage')}</Words>}
      {!inBloom && !bloomFrom && (
        <Words>{t(withFireBlight ? 'season.bloom.forFireBlight' : 'season.bloom.forBees')}</Words>
      )}
      {bloomFrom && (
        <>
          <FactRow name={t('season.bloom.from')} value={format.day(bloomFrom)} />
          <FactRow name={t('season.bloom.to')} value={format.day(bloomTo)} />
        </>
      )}
      {withFireBlight && (inBloom || bloomFrom) && (
        <FactRow
          name={t('season.bloom.blightNearby')}
          value={t(`season.blightNearby.${plot.blightNearby ?? USUAL_BLIGHT_NEARBY}`)}
        />
      )}
      {stages.length > 0 && <SuggestedStages stages={stages} />}
    </SeasonCard>
  );
}
