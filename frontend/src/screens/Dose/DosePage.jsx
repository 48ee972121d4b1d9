import { useFormikContext } from 'formik';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Words from '../../components/content/Words';
import LeaveGuard from '../../components/forms/LeaveGuard';
import AnswerPage from '../../components/layout/AnswerPage';
import FailureNotice from '../../components/status/FailureNotice';
import { useRole } from '../../hooks/account/useRole';
import DoseResult from './DoseResult';
import LimitsPanel from './LimitsPanel';
import MixingPanel from './MixingPanel';
import { planOfForm } from './planOfForm';
import PlotsPanel from './PlotsPanel';
import ProductsSection from './ProductsSection';
import SavePlanButton from './SavePlanButton';
import SettingsPanel from './SettingsPanel';
import SprayerPanel from './SprayerPanel';
import WhenPanel from './WhenPanel';

export default function DosePage({ planner, request }) {
  const { t } = useTranslation();
  const { canEdit } = useRole();
  const { values } = useFormikContext();
  const plan = useMemo(
    () => planOfForm(values, { planner, request, t }),
    [values, planner, request, t],
  );
  // Every plot's past sprays, tanks and nozzles must not hold up the answer, so they come second.
  // The panels are memoised, so that each is drawn in only one of the two passes.
  const settledPlan = useDeferredValue(plan);
  const isWhole = settledPlan.operations.length > 0;

  return (
    <AnswerPage
      answer={<DoseResult plan={plan} />}
      footer={canEdit && <SavePlanButton plan={plan} />}
    >
      {canEdit && <LeaveGuard />}
      <FailureNotice failure={planner.failure} />
      <PlotsPanel plan={plan} plots={planner.plots} />
      <SprayerPanel plan={plan} sprayers={planner.sprayers} />
      <ProductsSection plan={plan} products={planner.products} target={request.target} />
      {canEdit && <WhenPanel plan={settledPlan} operationsOf={planner.operationsOf} />}
      {isWhole && <LimitsPanel plan={settledPlan} planner={planner} />}
      {isWhole && settledPlan.tankL !== null && <MixingPanel operations={settledPlan.operations} />}
      {isWhole && settledPlan.savedSprayer && <SettingsPanel plan={settledPlan} />}
      <Words variant="caption" centred>
        {t('dose.labelPrevails')}
      </Words>
    </AnswerPage>
  );
}
