import { Refusal } from '@leafwall/core/records/Refusal.js';
import { useTranslation } from 'react-i18next';
import Form from '../../components/forms/Form';
import LeaveGuard from '../../components/forms/LeaveGuard';
import SubmitButton from '../../components/forms/SubmitButton';
import WhenField from '../../components/forms/WhenField';
import Panel from '../../components/layout/Panel';
import ScrollPage from '../../components/layout/ScrollPage';
import BusyState from '../../components/status/BusyState';
import FailureNotice from '../../components/status/FailureNotice';
import NoticeBox from '../../components/status/NoticeBox';
import { useRole } from '../../hooks/account/useRole';
import { usePlot } from '../../hooks/plots/usePlot';
import { useDosePlanner } from '../../hooks/spraying/useDosePlanner';
import HarvestAheadNotice from '../Operations/HarvestAheadNotice';
import {
  blankDoseForm,
  doseFormSchema,
  toDoseRecord,
  toPlannedSpray,
  workOutDose,
} from './doseForm';
import DoseInputs from './DoseInputs';
import DoseResult from './DoseResult';
import MixingPanel from './MixingPanel';

export default function DoseScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const plot = usePlot();
  const { canEdit } = useRole();
  const { loading, failure, sources, lastDose, today, planSpray } = useDosePlanner(
    plot,
    params.scanId,
  );

  async function save(values) {
    const dose = workOutDose(values, sources);
    if (dose.trvM3Ha === null) throw new Refusal('dose.noTrv');
    await planSpray(toDoseRecord(dose, plot, sources), toPlannedSpray(dose, plot));
    navigation.popTo('PlotDetail', { plotId: plot.id, screen: 'Operations' });
  }

  if (loading) return <BusyState message={t('dose.loading')} />;

  return (
    <Form
      schema={doseFormSchema}
      initialValues={blankDoseForm({ sources, lastDose, params, today })}
      onSubmit={save}
    >
      {({ values }) => {
        const dose = workOutDose(values, sources);
        return (
          <ScrollPage>
            <FailureNotice failure={failure} />
            <DoseInputs plot={plot} sources={sources} />
            <DoseResult dose={dose} sources={sources} />
            {dose.productPerHa !== null && <MixingPanel dose={dose} plot={plot} />}
            <NoticeBox tone="neutral" icon="reader-outline" message={t('dose.labelPrevails')} />
            {canEdit && (
              <Panel>
                <LeaveGuard />
                <WhenField name="plannedFor" label={t('operations.date')} />
                {params.startTime && (
                  <WhenField name="startTime" mode="time" label={t('operations.field.startTime')} />
                )}
                <HarvestAheadNotice day={values.plannedFor} />
                <SubmitButton icon="calendar-outline" label={t('dose.save')} />
              </Panel>
            )}
          </ScrollPage>
        );
      }}
    </Form>
  );
}
