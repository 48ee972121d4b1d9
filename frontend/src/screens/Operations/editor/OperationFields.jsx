import { OPERATION_STATUSES, OPERATION_TYPES } from '@leafwall/core/records/enums.js';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import Words from '../../../components/content/Words';
import ChoiceField from '../../../components/forms/ChoiceField';
import FormField from '../../../components/forms/FormField';
import NumberField from '../../../components/forms/NumberField';
import SideBySide from '../../../components/layout/SideBySide';
import { toMixProducts } from '../../../components/products/mixProductForm';
import NoticeBox from '../../../components/status/NoticeBox';
import { useFormat } from '../../../hooks/useFormat';
import { mixText } from '../mixText';
import PlotTicks from './PlotTicks';
import PlotUpdateTick from './PlotUpdateTick';
import SharedMixFields from './SharedMixFields';
import SprayerChoice from './SprayerChoice';
import SprayFields from './SprayFields';
import WhenFields from './WhenFields';

export default function OperationFields({ task, operations, plots, notices }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { values } = useFormikContext();
  const [saved, ...others] = operations;
  const isSpray = values.type === 'spray';
  const field = (name) => ({ name, label: t(`operations.field.${name}`) });
  const mixes =
    others.length > 0
      ? operations
      : [{ products: toMixProducts(values.products, values.waterLHa) }];

  return (
    <>
      {plots.length === 1 && <Words variant="heading">{plots[0].name}</Words>}
      {task === 'finish' && mixes[0].products.length > 0 && (
        <Words variant="label">{mixText(mixes, format)}</Words>
      )}
      {task !== 'finish' && others.length === 0 && (
        <ChoiceField
          name="type"
          label={t('operations.type')}
          options={OPERATION_TYPES}
          labelOf={(type) => t(`terms.operationType.${type}`)}
        />
      )}
      {saved?.type === 'spray' && !isSpray && (
        <NoticeBox tone="caution" message={t('operations.dropsRecord')} />
      )}
      {task !== 'finish' && (
        <ChoiceField
          name="status"
          label={t('operations.status')}
          options={saved ? OPERATION_STATUSES : ['planned', 'done']}
          labelOf={(status) => t(`terms.operationStatus.${status}`)}
        />
      )}
      {plots.length > 1 && <PlotTicks plots={plots} />}
      <WhenFields plan={task === 'finish' ? saved : null} timeZone={plots[0].timeZone} />
      {others.length === 0 && <SprayFields plots={plots} isCorrection={task === 'correct'} />}
      <SharedMixFields />
      {/* Under the products, so that a notice which an edit brings up moves no field. */}
      {notices}
      {isSpray && (
        <>
          <SideBySide>
            <FormField {...field('operator')} autoCapitalize="words" />
            <NumberField {...field('bbchStage')} inputMode="numeric" />
          </SideBySide>
          <SprayerChoice />
        </>
      )}
      <FormField name="notes" label={t('operations.notes')} multiline />
      {task === 'correct' && others.length === 0 && <PlotUpdateTick plot={plots[0]} />}
      {task === 'correct' && <FormField name="reason" label={t('operations.reason')} multiline />}
    </>
  );
}
