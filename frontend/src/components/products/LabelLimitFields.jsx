import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import MeasureField from '../forms/MeasureField';
import NumberField from '../forms/NumberField';
import TickRow from '../inputs/TickRow';
import Disclosure from '../layout/Disclosure';
import SideBySide from '../layout/SideBySide';
import AmountField from './AmountField';
import IntervalFields from './IntervalFields';

const SHOWN_ELSEWHERE = ['labelUnit', 'labelDose', 'minDose', 'otherTargets'];

/** The caps, water range and intervals of the label use at the form's `path`, folded away. */
export default function LabelLimitFields({ path }) {
  const { t } = useTranslation();
  const [{ value: label }, { error = {} }, { setValue }] = useField(path);
  const field = (name) => ({ name: `${path}.${name}`, label: t(`products.field.${name}`) });
  const amount = (name) => ({ path, field: name, label: t(`products.field.${name}`) });
  const hasError = Object.keys(error).some((name) => !SHOWN_ELSEWHERE.includes(name));

  return (
    <Disclosure label={t('products.limits')} mustShow={hasError || label.basis === 'fixed'}>
      <SideBySide>
        <MeasureField {...field('minWaterLHa')} quantity="waterRate" />
        <MeasureField {...field('maxWaterLHa')} quantity="waterRate" />
      </SideBySide>
      {label.basis !== 'fixed' && (
        <TickRow
          title={t('products.field.mayConcentrate')}
          subtitle={t('products.hint.mayConcentrate')}
          ticked={label.mayConcentrate}
          onChange={(mayConcentrate) => setValue({ ...label, mayConcentrate })}
        />
      )}
      <SideBySide>
        <AmountField {...amount('maxPerHa')} />
        <AmountField {...amount('maxPerHaPerYear')} />
      </SideBySide>
      <AmountField {...amount('maxPer100L')} />
      <SideBySide>
        <NumberField {...field('maxSpraysPerYear')} />
        <NumberField {...field('minIntervalDays')} unit={t('operations.daysUnit')} />
      </SideBySide>
      <IntervalFields path={path} />
    </Disclosure>
  );
}
