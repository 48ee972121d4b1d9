import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import Words from '../../../components/content/Words';
import FormField from '../../../components/forms/FormField';
import MeasureField from '../../../components/forms/MeasureField';
import Disclosure from '../../../components/layout/Disclosure';
import SideBySide from '../../../components/layout/SideBySide';
import { withOtherWater } from '../../../components/products/mixProductForm';
import { useFormat } from '../../../hooks/useFormat';
import MixFields from './MixFields';
import { eachNamesTarget } from './operationForm';

const FOLDED = ['products', 'target', 'waterLHa', 'tankL', 'treatedAreaHa', 'eppoCode'];

/**
 * The mix for the ticked `plots` and, if there is only one, its area and crop code. All of it is
 * optional and folded away. A correction changes no field but the one that is typed in.
 */
export default function SprayFields({ plots, isCorrection }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { values, errors, setValues } = useFormikContext();
  const field = (name) => ({ name, label: t(`operations.field.${name}`) });
  const hasError = FOLDED.some((name) => errors[name]);
  const plot = plots.length === 1 ? plots[0] : null;
  const ticked = plots.filter(({ id }) => values.plotIds.includes(id));
  const dosesFollow =
    !isCorrection && values.products.some(({ basis }) => basis === 'concentration');

  function setWaterAndDoses(waterLHa) {
    const change = { from: values.waterLHa, to: waterLHa };
    const products = values.products.map((entry) => withOtherWater(entry, change));
    setValues({ ...values, waterLHa, products });
  }

  if (values.type !== 'spray' && !hasError) return null;
  return (
    <Disclosure label={t('operations.sprayRecord')} mustShow={hasError}>
      <MixFields plots={ticked} />
      {!eachNamesTarget(values.products) && (
        <FormField name="target" label={t('operations.targetOfMix')} />
      )}
      <SideBySide>
        <MeasureField
          {...field('waterLHa')}
          quantity="waterRate"
          onChange={dosesFollow ? setWaterAndDoses : undefined}
        />
        <MeasureField {...field('tankL')} quantity="water" />
      </SideBySide>
      {dosesFollow && <Words variant="caption">{t('products.followsWater')}</Words>}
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
