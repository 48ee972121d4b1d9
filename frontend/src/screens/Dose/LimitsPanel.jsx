import { seasonLimits, worstLimits } from '@leafwall/core/spraying/seasonLimits.js';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import TextLink from '../../components/buttons/TextLink';
import Words from '../../components/content/Words';
import Panel from '../../components/layout/Panel';
import { limitText } from '../../components/products/limitText';
import NoticeBox from '../../components/status/NoticeBox';
import { useRole } from '../../hooks/account/useRole';
import { useFormat } from '../../hooks/useFormat';
import { plotNames } from '../Operations/plotNames';
import CopperBalancePanel from './CopperBalancePanel';

/** Where a whole plan stands against the limits that span a season. */
function LimitsPanel({ plan, planner: { operationsOf, copperBalancesOf, products } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { canEdit } = useRole();
  const [enteringCopper, setEnteringCopper] = useState(false);
  const plots = plan.plots.map(({ plot }) => plot);

  const limits = useMemo(() => {
    const ofPlots = plan.plots.map(({ plot }, index) => {
      const history = {
        operations: operationsOf(plot.id),
        copperBalances: copperBalancesOf(plot.id),
      };
      return { plot, limits: seasonLimits(plan.operations[index], { plot, products, ...history }) };
    });
    return worstLimits(ofPlots).sort((a, b) => b.broken - a.broken);
  }, [plan, operationsOf, copperBalancesOf, products]);

  if (limits.length === 0) return null;
  return (
    <Panel icon="reader-outline" title={t('dose.limits')}>
      {limits.map((limit) =>
        limit.broken ? (
          <NoticeBox
            key={limit.id}
            tone="caution"
            title={limit.plots.length < plots.length ? plotNames(limit.plots, t) : undefined}
            message={limitText(limit, { t, format })}
          />
        ) : (
          <Words key={limit.id}>{limitText(limit, { t, format })}</Words>
        ),
      )}
      {plots.length > 1 && <Words variant="caption">{t('dose.limitsOfWorstPlot')}</Words>}
      {canEdit && limits.some(({ kind }) => kind === 'copper') && (
        <TextLink label={t('dose.copper.open')} onPress={() => setEnteringCopper(true)} />
      )}
      {enteringCopper && (
        <CopperBalancePanel
          plots={plots}
          day={plan.operations[0].plannedFor}
          balancesOf={copperBalancesOf}
          onClose={() => setEnteringCopper(false)}
        />
      )}
    </Panel>
  );
}

export default memo(LimitsPanel);
