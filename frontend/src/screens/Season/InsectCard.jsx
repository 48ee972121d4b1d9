import { HIGH_RISK } from '@leafwall/core/advice/risk.js';
import { driverText } from '@leafwall/core/wording/driverText.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import FactRow from '../../components/content/FactRow';
import Words from '../../components/content/Words';
import StatusPill from '../../components/status/StatusPill';
import { useFormat } from '../../hooks/useFormat';
import SeasonCard from './SeasonCard';
import StartDatePanel from './StartDatePanel';

function Outlook({ model, today, trusted }) {
  const { t } = useTranslation();
  const format = useFormat();
  const coming = model?.days.filter(({ day }) => day >= today) ?? [];
  const firstHigh = coming.find(({ index }) => index >= HIGH_RISK);
  const lastKnown = coming.filter(({ index }) => index !== null).at(-1);
  const on = ({ day }) => ({ day: format.day(day, 'withWeekday') });

  function answer() {
    if (!model) return { tone: 'neutral', label: t('season.notWorkedOut') };
    if (model.outOfSeason) return { tone: 'neutral', label: t('risk.outOfSeason') };
    if (!lastKnown) return { tone: 'neutral', label: t('season.unknown') };
    if (!firstHigh)
      return { tone: trusted ? 'good' : 'neutral', label: t('season.noTreatment', on(lastKnown)) };
    if (firstHigh.day === today) return { tone: 'danger', label: t('season.treatNow') };
    return { tone: 'caution', label: t('season.treatFrom', on(firstHigh)) };
  }

  return (
    <>
      <StatusPill {...answer()} />
      {coming.length > 0 && (
        <Words>{coming[0].drivers.map((driver) => driverText(driver, t, format)).join(' ')}</Words>
      )}
    </>
  );
}

export default function InsectCard({ pest, plot, today, risks, trusted }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const title = t(`infection.model.${pest}`);
  const firstCatch = plot.firstCatches[pest] ?? null;
  const toTraps = {
    label: t('navigation.title.Traps'),
    onPress: () => navigation.navigate('Traps', { plotId: plot.id }),
  };

  return (
    <SeasonCard
      icon="bug-outline"
      title={title}
      hasDate={firstCatch !== null}
      links={[toTraps]}
      renderEditor={(onClose) => (
        <StartDatePanel
          title={title}
          label={t('season.firstCatch')}
          hint={t('season.firstCatchHint')}
          day={firstCatch}
          today={today}
          fieldsFor={(day) => ({ firstCatches: { ...plot.firstCatches, [pest]: day } })}
          onClose={onClose}
        />
      )}
    >
      {firstCatch ? (
        <>
          <Outlook
            model={risks?.models.find(({ id }) => id === pest)}
            today={today}
            trusted={trusted}
          />
          <FactRow name={t('season.firstCatch')} value={format.day(firstCatch)} />
        </>
      ) : (
        <>
          <StatusPill tone="caution" label={t('season.needsDate')} />
          <Words>{t('season.needsFirstCatch')}</Words>
        </>
      )}
    </SeasonCard>
  );
}
