import { isModelOn, modelsOf } from '@leafwall/core/advice/modelChoice.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FactRow from '../../components/content/FactRow';
import LinkRow from '../../components/content/LinkRow';
import Words from '../../components/content/Words';
import SwitchRow from '../../components/inputs/SwitchRow';
import Panel from '../../components/layout/Panel';
import SlideUpPanel from '../../components/layout/SlideUpPanel';
import FailureNotice from '../../components/status/FailureNotice';
import { useRole } from '../../hooks/account/useRole';
import { useRecordWriter } from '../../hooks/data/useRecordWriter';
import { usePlot } from '../../hooks/plots/usePlot';
import { useAction } from '../../hooks/useAction';

function ModelSwitch({ model: { id, startsOff } }) {
  const { t } = useTranslation();
  const plot = usePlot();
  const { canEdit } = useRole();
  const writer = useRecordWriter();
  const switching = useAction((wanted) =>
    writer.update('plots', plot.id, { modelSwitches: { ...plot.modelSwitches, [id]: wanted } }),
  );
  const name = t(`infection.model.${id}`);
  const on = isModelOn(plot, id);

  if (!canEdit) return <FactRow name={name} value={t(on ? 'season.on' : 'season.off')} />;
  return (
    <>
      <SwitchRow
        title={name}
        subtitle={startsOff && t(`season.appliesTo.${id}`)}
        on={on}
        onChange={switching.run}
      />
      <FailureNotice failure={switching.failure} />
    </>
  );
}

export default function ModelSwitches() {
  const { t } = useTranslation();
  const plot = usePlot();
  const [open, setOpen] = useState(false);
  const models = modelsOf(plot);
  const on = models.filter(({ id }) => isModelOn(plot, id)).length;
  if (models.length === 0) return null;

  return (
    <>
      <Panel>
        <LinkRow
          icon="options-outline"
          title={t('season.models')}
          subtitle={t('season.modelsOn', { on, all: models.length })}
          onPress={() => setOpen(true)}
        />
      </Panel>
      {open && (
        <SlideUpPanel title={t('season.models')} onClose={() => setOpen(false)}>
          <Words variant="caption">{t('season.modelsHint')}</Words>
          {models.map((model) => (
            <ModelSwitch key={model.id} model={model} />
          ))}
        </SlideUpPanel>
      )}
    </>
  );
}
