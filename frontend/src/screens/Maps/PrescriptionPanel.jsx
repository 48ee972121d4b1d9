import { mapSources } from '@leafwall/core/maps/mapScans.js';
import { Refusal } from '@leafwall/core/records/Refusal.js';
import { MAP_VARIABLES } from '@leafwall/core/records/schemas/map.js';
import { productText } from '@leafwall/core/units/product.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import FactRow from '../../components/content/FactRow';
import Words from '../../components/content/Words';
import ChoiceField from '../../components/forms/ChoiceField';
import FormPanel from '../../components/forms/FormPanel';
import MeasureField from '../../components/forms/MeasureField';
import SprayerField from '../../components/forms/SprayerField';
import SlideUpPanel from '../../components/layout/SlideUpPanel';
import BusyState from '../../components/status/BusyState';
import { usePlot } from '../../hooks/plots/usePlot';
import { useDosePlanner } from '../../hooks/spraying/useDosePlanner';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { problemText } from '../Dose/planText';
import {
  firstPrescriptionValues,
  prescriptionFormSchema,
  prescriptionPlan,
  prescriptionRequest,
  recipeOf,
} from './prescriptionForm';
import PrescriptionProduct from './PrescriptionProduct';

export default function PrescriptionPanel(props) {
  const { t } = useTranslation();
  const planner = useDosePlanner();
  if (!planner.loading) return <PrescriptionForm planner={planner} {...props} />;
  return (
    <SlideUpPanel title={t('mapping.layer.prescription')} onClose={props.onClose}>
      <BusyState message={t('dose.loading')} />
    </SlideUpPanel>
  );
}

function BaseDose({ plan }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (plan.operations.length === 0) return null;
  const [{ waterLHa, products }] = plan.operations;
  const value = t('maps.productInWater', {
    product: productText(format, products[0].dosePerHa, products[0].unit, 'perArea'),
    water: format.measure('waterRate', waterLHa),
  });
  return <FactRow name={t('maps.baseDose')} value={value} />;
}

function PrescriptionForm({ planner, previous, scans, onBuild, onClose }) {
  const { t } = useTranslation();
  const { units } = useFormat();
  const plot = usePlot();
  const now = useNow();
  const [request] = useState(() => prescriptionRequest(plot, previous));
  const context = { planner, request, units, now, t };
  const [initialValues] = useState(() => firstPrescriptionValues(previous, context));
  const canopies = useMemo(() => {
    const canopyOf = (variable) =>
      mapSources({ kind: 'prescription', variable }, plot, scans).canopy;
    return { lai: canopyOf('lai'), trv: canopyOf('trv') };
  }, [plot, scans]);
  const planOf = (values) => prescriptionPlan(values, canopies[values.variable], context);

  function build(values) {
    const plan = planOf(values);
    const [problem] = plan.problems;
    if (problem) throw new Refusal('maps.noDose', { problem: problemText(t, problem) });
    return onBuild(recipeOf(values, plan));
  }

  return (
    <FormPanel
      title={t('mapping.layer.prescription')}
      schema={prescriptionFormSchema}
      initialValues={initialValues}
      submit={{ label: t('maps.build'), icon: 'layers-outline' }}
      onSubmit={build}
      onClose={onClose}
    >
      {({ values }) => {
        const plan = planOf(values);
        return (
          <>
            {previous && <Words>{t('maps.replaces')}</Words>}
            <SprayerField />
            <PrescriptionProduct plan={plan} products={planner.products} />
            <MeasureField
              name="waterLHa"
              quantity="waterRate"
              label={t('dose.ownWater')}
              hint={t('dose.ownWaterHint')}
            />
            <BaseDose plan={plan} />
            <ChoiceField
              name="variable"
              label={t('maps.zonesFrom')}
              options={MAP_VARIABLES}
              labelOf={(variable) => variable.toUpperCase()}
            />
            <Words variant="caption">{t('dose.labelPrevails')}</Words>
          </>
        );
      }}
    </FormPanel>
  );
}
