import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/buttons/ActionButton';
import Words from '../../components/content/Words';
import FieldFrame from '../../components/inputs/FieldFrame';
import Panel from '../../components/layout/Panel';
import { useFormat } from '../../hooks/useFormat';
import { useFormField } from '../../hooks/useFormField';
import { plotNames } from '../Operations/plotNames';
import CanopyChoice from './CanopyChoice';
import CanopyNotices from './CanopyNotices';
import PlotByPlot from './PlotByPlot';
import PlotTicks from './PlotTicks';

function PlotsPanel({ plan, plots }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { value: plotIds, setValue, error } = useFormField('plotIds');
  const [ticking, setTicking] = useState(plotIds.length === 0);
  const { sites } = plan;
  const chosen = sites.map(({ plot }) => plot);
  const area = format.measure(
    'area',
    chosen.reduce((sum, { areaHa }) => sum + areaHa, 0),
  );
  const choose = { label: t('dose.choosePlotsLink'), onPress: () => setTicking(true) };

  return (
    <Panel
      icon="leaf-outline"
      title={sites.length === 1 ? chosen[0].name : t('dose.plots')}
      link={sites.length > 0 && plots.length > 1 ? choose : undefined}
    >
      {sites.length === 0 && (
        <FieldFrame error={error}>
          <ActionButton kind="tinted" icon="checkbox-outline" {...choose} />
        </FieldFrame>
      )}
      {sites.length === 1 && <CanopyChoice key={chosen[0].id} site={sites[0]} lines={plan.lines} />}
      {sites.length > 1 && <Words>{`${plotNames(chosen, t)} · ${area}`}</Words>}
      <CanopyNotices sites={sites} />
      {sites.length > 1 && <PlotByPlot plan={plan} />}
      {ticking && (
        <PlotTicks
          plots={plots}
          plotIds={plotIds}
          onChange={setValue}
          onClose={() => setTicking(false)}
        />
      )}
    </Panel>
  );
}

export default memo(PlotsPanel);
