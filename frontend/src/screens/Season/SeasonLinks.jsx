import { isModelOn, modelsLackingDates, modelsOf } from '@leafwall/core/advice/modelChoice.js';
import { trapsToCheck } from '@leafwall/core/traps/trapsToCheck.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import LinkRow from '../../components/content/LinkRow';
import Panel from '../../components/layout/Panel';
import { usePlot } from '../../hooks/plots/usePlot';
import { useTraps } from '../../hooks/traps/useTraps';

function aboutTraps({ traps, counts, today }, t) {
  const reasons = trapsToCheck(traps, counts, today).map(({ reason }) => reason);
  if (reasons.includes('overThreshold'))
    return { tone: 'danger', subtitle: t('traps.state.overThreshold') };
  if (reasons.includes('due')) return { tone: 'caution', subtitle: t('traps.state.due') };
  return { subtitle: t('traps.about') };
}

function aboutSeason(plot, today, t) {
  const namesOf = (models) => ({
    names: models.map(({ id }) => t(`infection.model.${id}`)).join(', '),
  });
  const waiting = modelsLackingDates(plot, today);
  if (waiting.length > 0)
    return { tone: 'caution', subtitle: t('season.waiting', namesOf(waiting)) };
  const off = modelsOf(plot).filter(({ id }) => !isModelOn(plot, id));
  return { subtitle: off.length > 0 ? t('season.switchedOff', namesOf(off)) : t('season.about') };
}

/** Leads to a plot's traps and its season, and says what either is waiting for. */
export default function SeasonLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plot = usePlot();
  const trapping = useTraps(plot);
  const linkTo = (route) => ({
    title: t(`navigation.title.${route}`),
    onPress: () => navigation.navigate(route, { plotId: plot.id }),
  });
  return (
    <Panel>
      <LinkRow icon="bug-outline" {...linkTo('Traps')} {...aboutTraps(trapping, t)} />
      <LinkRow
        icon="flower-outline"
        {...linkTo('Season')}
        {...aboutSeason(plot, trapping.today, t)}
      />
    </Panel>
  );
}
