import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import FormField from '../../../components/forms/FormField';
import MeasureField from '../../../components/forms/MeasureField';
import Disclosure from '../../../components/layout/Disclosure';
import SideBySide from '../../../components/layout/SideBySide';
import { useFormat } from '../../../hooks/useFormat';
import MixFields from './MixFields';
import { eachNamesTarget } from './operationForm';

const FOLDED = ['products', 'target', 'waterLHa', 'tankL', 'treatedAreaHa', 'eppoCode'];

/** The mix and, on one `plot`, its area and crop code. All of it is optional and folded away. */
export default function SprayFields({ plot }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { values, errors } = useFormikContext();
  const field = (name) => ({ name, label: t(`operations.field.${name}`) });
  const hasError = FOLDED.some((name) => errors[name]);

  if (values.type !== 'spray' && !hasError) return null;
  return (
    <Disclosure label={t('operations.sprayRecord')} mustShow={hasError}>
      <MixFields plot={plot} />
      {!eachNamesTarget(values.products) && (
        <FormField name="target" label={t('operations.targetOfMix')} />
      )}
      <SideBySide>
        <MeasureField {...field('waterLHa')} quantity="waterRate" />
        <MeasureField {...field('tankL')} quantity="water" />
      </SideBySide>
      {plot && (
        <SideBySide>
          <MeasureField
            {...field('treatedAreaHa')}
            quantity="area"
            hint={t('operations.plotArea', { area: format.measure('area', plot.areaHa) })}
          />
          <FormField {...field('eppoCode')} autoCapitalize="characters" />
        </SideBySide>
      )}
    </Disclosure>
  );
}
