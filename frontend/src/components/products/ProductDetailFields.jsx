import { ACTIONS, FORMULATIONS } from '@leafwall/core/records/schemas/product.js';
import { copperUnitOf } from '@leafwall/core/units/labelAmounts.js';
import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import Words from '../content/Words';
import ChoiceField from '../forms/ChoiceField';
import FormField from '../forms/FormField';
import MeasureField from '../forms/MeasureField';
import NumberField from '../forms/NumberField';
import Disclosure from '../layout/Disclosure';
import SideBySide from '../layout/SideBySide';

const SHOWN_ELSEWHERE = ['name', 'target', 'uses'];

/** What the label says about the product at the form's `path` itself, folded away. */
export default function ProductDetailFields({ path }) {
  const { t } = useTranslation();
  const [{ value: product }, { error = {} }] = useField(path);
  const field = (name) => ({ name: `${path}.${name}`, label: t(`products.field.${name}`) });
  const hasError = Object.keys(error).some((name) => !SHOWN_ELSEWHERE.includes(name));
  const copper = copperUnitOf(product.uses[0].labelUnit);

  return (
    <Disclosure label={t('products.details')} mustShow={hasError}>
      <FormField {...field('authorisationNumber')} />
      <FormField {...field('activeSubstance')} />
      <ChoiceField
        {...field('formulation')}
        hint={t('products.hint.formulation')}
        options={FORMULATIONS}
        labelOf={(formulation) => t(`products.formulation.${formulation}`)}
        clearable
      />
      <SideBySide>
        <FormField {...field('FRAC')} hint={t('products.hint.FRAC')} autoCapitalize="characters" />
        <FormField {...field('IRAC')} hint={t('products.hint.IRAC')} autoCapitalize="characters" />
      </SideBySide>
      <NumberField
        {...field('copperPct')}
        unit={copper.symbol}
        unitSize={copper.size}
        hint={t('products.hint.copperPct')}
      />
      <ChoiceField
        {...field('action')}
        options={ACTIONS}
        labelOf={(action) => t(`products.action.${action}`)}
        clearable
      />
      <SideBySide>
        <NumberField {...field('coverDays')} unit={t('operations.daysUnit')} />
        <MeasureField {...field('washOffMm')} quantity="rain" />
      </SideBySide>
      <Words variant="caption">{t('products.hint.cover')}</Words>
    </Disclosure>
  );
}
