import { canEdit } from '@leafwall/core/records/roles.js';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/buttons/ActionButton';
import Panel from '../../components/layout/Panel';
import NeedHeading from './NeedHeading';
import PlotLinks from './PlotLinks';
import { sprayPlan } from './sprayPlan';
import WindowBox from './WindowBox';

const PLOT_TABS = {
  missed: 'Risk',
  washOff: 'Risk',
  noEntry: 'Operations',
  entryUnknown: 'Operations',
  overdue: 'Operations',
};
const PLOT_SCREENS = { traps: 'Traps', overThreshold: 'Traps', undated: 'Season' };

/** The plots of one workspace that have the same need. `onOpen` goes to a route in a workspace. */
function NeedCard({ card, offerFor, namesWorkspace, isFirst, now, onOpen }) {
  const { t } = useTranslation();
  const { workspace, need, rows } = card;
  const offer = useMemo(() => offerFor(card), [offerFor, card]);
  const plots = rows.map(({ plot }) => plot);
  const clock = { timeZone: plots[0].timeZone, now };

  const openPlot = (plotId) =>
    need.type in PLOT_SCREENS
      ? onOpen(workspace, PLOT_SCREENS[need.type], { plotId })
      : onOpen(workspace, 'PlotDetail', { plotId, screen: PLOT_TABS[need.type] ?? 'Overview' });

  const plan = () =>
    onOpen(workspace, 'Dose', {
      plotIds: plots.map(({ id }) => id),
      ...sprayPlan(need, offer.window, clock.timeZone),
    });

  return (
    <Panel>
      <NeedHeading need={need} place={namesWorkspace && workspace.name} {...clock} />
      <PlotLinks plots={plots} onOpen={openPlot} />
      {offer && <WindowBox offer={offer} {...clock} />}
      {offer && need.unplanned.length > 0 && canEdit(workspace.role) && (
        <ActionButton
          kind={isFirst ? 'solid' : 'tinted'}
          icon="flask-outline"
          label={t('today.plan', { count: plots.length })}
          onPress={plan}
        />
      )}
    </Panel>
  );
}

export default memo(NeedCard);
