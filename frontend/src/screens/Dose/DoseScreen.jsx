import { targetNamed } from '@leafwall/core/spraying/targets.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Form from '../../components/forms/Form';
import BlankState from '../../components/status/BlankState';
import BusyState from '../../components/status/BusyState';
import { useDosePlanner } from '../../hooks/spraying/useDosePlanner';
import { useSaveSpray } from '../../hooks/spraying/useSaveSpray';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { doseFormSchema } from './doseForm';
import DosePage from './DosePage';
import { firstValues, repeatedSprays } from './firstValues';
import { planOfForm } from './planOfForm';

export default function DoseScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const planner = useDosePlanner();

  if (planner.loading) return <BusyState message={t('dose.loading')} />;
  if (planner.plots.length === 0) {
    const addPlot = { label: t('dose.addPlot'), onPress: () => navigation.replace('PlotEditor') };
    return (
      <BlankState
        icon="map-outline"
        title={t('dose.noPlotsTitle')}
        message={t('dose.noPlots')}
        action={addPlot}
      />
    );
  }
  return (
    <DoseForm
      key={JSON.stringify(params)}
      planner={planner}
      params={params}
      navigation={navigation}
    />
  );
}

function DoseForm({ planner, params, navigation }) {
  const { t } = useTranslation();
  const { units } = useFormat();
  const now = useNow();
  const saveSpray = useSaveSpray();
  const [request] = useState(() => ({
    ...params,
    target: params.target ? targetNamed(t, params.target) : null,
    repeated: repeatedSprays(planner, params),
  }));
  const [initialValues] = useState(() => firstValues({ planner, request, units, now }));

  async function save(values) {
    const plan = planOfForm(values, { planner, request, t });
    // SavePlanButton says what keeps such a plan from being saved.
    if (plan.operations.length === 0) return;
    await saveSpray(plan);
    const { plotId } = params;
    if (plan.sites.every(({ plot }) => plot.id === plotId)) {
      navigation.popTo('PlotDetail', { plotId, screen: 'Operations' });
    } else {
      navigation.popTo('Home', { screen: 'Work' });
    }
  }

  return (
    <Form schema={doseFormSchema} initialValues={initialValues} onSubmit={save}>
      <DosePage planner={planner} request={request} />
    </Form>
  );
}
