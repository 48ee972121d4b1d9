import { MAX_PRODUCTS_IN_MIX } from '@leafwall/core/records/limits.js';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/buttons/ActionButton';
import FormField from '../../components/forms/FormField';
import MeasureField from '../../components/forms/MeasureField';
import NumberField from '../../components/forms/NumberField';
import Disclosure from '../../components/layout/Disclosure';
import SideBySide from '../../components/layout/SideBySide';
import { BLANK_PRODUCT, SPRAY_FIELDS } from './operationForm';
import ProductFields from './ProductFields';
import TimeFields from './TimeFields';

/** What an inspector asks about a spray. All of it is optional and folded away. */
export default function SprayFields({ withTimes }) {
  const { t } = useTranslation();
  const { values, errors, setFieldValue } = useFormikContext();
  const { products } = values;
  const field = (name) => ({ name, label: t(`operations.field.${name}`) });
  const setProducts = (list) => setFieldValue('products', list);
  const folded = SPRAY_FIELDS.filter((name) => withTimes || !name.endsWith('Time'));
  const hasError = folded.some((name) => errors[name]);

  if (values.type !== 'spray' && !hasError) return null;
  return (
    <Disclosure label={t('operations.sprayRecord')} mustShow={hasError}>
      {products.map((_, index) => (
        <ProductFields
          key={index}
          index={index}
          onRemove={() => setProducts(products.filter((_product, other) => other !== index))}
        />
      ))}
      {products.length < MAX_PRODUCTS_IN_MIX && (
        <ActionButton
          kind="tinted"
          icon="add"
          label={t('operations.addProduct')}
          onPress={() => setProducts([...products, BLANK_PRODUCT])}
        />
      )}
      <FormField {...field('target')} />
      <SideBySide>
        <MeasureField {...field('waterLHa')} quantity="waterRate" />
        <MeasureField {...field('tankL')} quantity="water" />
      </SideBySide>
      <MeasureField {...field('treatedAreaHa')} quantity="area" />
      {withTimes && <TimeFields />}
      <SideBySide>
        <NumberField {...field('bbchStage')} inputMode="numeric" />
        <FormField {...field('eppoCode')} autoCapitalize="characters" />
      </SideBySide>
      <FormField {...field('operator')} autoCapitalize="words" />
    </Disclosure>
  );
}
