import { isModelOn, modelsOf } from '@leafwall/core/advice/modelChoice.js';
import { useTranslation } from 'react-i18next';
import FactRow from '../../components/content/FactRow';
import Words from '../../components/content/Words';
import SwitchRow from '../../components/inputs/SwitchRow';
import Panel from '../../components/layout/Panel';
import FailureNotice from '../../components/status/FailureNotice';
import { useRole } from '../../hooks/account/useRole';
import { useRecordWriter } from '../../hooks/data/useRecordWriter';
import { usePlot } from '../../hooks/plots/usePlot';
import { useAction } from '../../hooks/useAction';

export default function ModelSwitches() {
  const { t } = useTranslation();
  const plot = usePlot();
  const { canEdit } = useRole();
  const writer = useRecordWriter();
  const switching = useAction((id, on) =>
    writer.update('plots', plot.id, { modelSwitches: { ...plot.modelSwitches, [id]: on } }),
  );
  const models = modelsOf(plot);
  if (models.length === 0) return null;

  function rowOf({ id, startsOff }) {
    const name = t(`infection.model.${id}`);
    const on = isModelOn(plot, id);
    if (!canEdit)
      return <FactRow key={id} name={name} value={t(on ? 'season.on' : 'season.off')} />;
    return (
      <SwitchRow
        key={id}
        title={name}
        subtitle={startsOff && t(`season.appliesTo.${id}`)}
        on={on}
        onChange={(wanted) => switching.run(id, wanted)}
      />
    );
  }

  return (
    <Panel icon="options-outline" title={t('season.models')}>
      <Words variant="caption">{t('season.modelsHint')}</Words>
      {models.map(rowOf)}
      <FailureNotice failure={switching.failure} />
    </Panel>
  );
}
