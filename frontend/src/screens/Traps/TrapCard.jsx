import { FIRST_CATCH_PESTS, inThisSeason } from '@leafwall/core/advice/modelChoice.js';
import { firstSustainedCatch } from '@leafwall/core/traps/firstCatch.js';
import { trapChecks } from '@leafwall/core/traps/trapChecks.js';
import { trapState } from '@leafwall/core/traps/trapsToCheck.js';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/buttons/ActionButton';
import CardActions from '../../components/buttons/CardActions';
import FactRow from '../../components/content/FactRow';
import Words from '../../components/content/Words';
import Panel from '../../components/layout/Panel';
import StatusPill from '../../components/status/StatusPill';
import { useRole } from '../../hooks/account/useRole';
import { usePlot } from '../../hooks/plots/usePlot';
import { useFormat } from '../../hooks/useFormat';
import CatchChart from './CatchChart';
import { trapTitle } from './trapText';

const TONES = {
  overThreshold: 'danger',
  due: 'caution',
  underThreshold: 'good',
  counted: 'info',
  new: 'info',
  takenDown: 'neutral',
};

export default function TrapCard({ trap, counts, today, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const plot = usePlot();
  const { canEdit } = useRole();
  const title = trapTitle(trap, t);
  const checks = trapChecks(trap, counts);
  const state = trapState(trap, checks, today);
  const last = checks.at(-1);
  const firstCatch = FIRST_CATCH_PESTS.includes(trap.pest)
    ? inThisSeason(plot, today).firstCatches[trap.pest]
    : firstSustainedCatch(plot, trap.pest, { traps: [trap], counts }, today);

  const actions = [
    last && { label: t('traps.allCounts'), onPress: () => onOpen('history') },
    canEdit && { label: t('common.edit'), onPress: () => onOpen('edit') },
  ].filter(Boolean);

  return (
    <Panel title={title}>
      <StatusPill tone={TONES[state]} label={t(`traps.state.${state}`)} />
      {last ? (
        <>
          <Words variant="heading">
            {t('traps.weekly', {
              caught: format.number(last.weekly, 1, 0),
              day: format.day(last.day, 'short'),
            })}
          </Words>
          <CatchChart checks={checks} threshold={trap.threshold} />
        </>
      ) : (
        <FactRow name={t('traps.field.placedOn')} value={format.day(trap.placedOn)} />
      )}
      {trap.threshold !== null && (
        <FactRow name={t('traps.weeklyThreshold')} value={format.number(trap.threshold, 1, 0)} />
      )}
      {firstCatch && <FactRow name={t('season.firstCatch')} value={format.day(firstCatch)} />}
      {canEdit && !trap.takenDown && (
        <ActionButton
          kind={state === 'due' ? 'solid' : 'tinted'}
          icon="keypad-outline"
          label={t('traps.count')}
          onPress={() => onOpen('count')}
        />
      )}
      {actions.length > 0 && <CardActions subject={title} actions={actions} />}
    </Panel>
  );
}
