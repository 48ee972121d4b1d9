import { DOSE_CHOICES } from '@leafwall/core/records/schemas/mixProduct.js';
import { LABEL_UNITS } from '@leafwall/core/units/labelUnits.js';
import { productText } from '@leafwall/core/units/product.js';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import FactRow from '../../components/content/FactRow';
import Words from '../../components/content/Words';
import ChoiceGroup from '../../components/inputs/ChoiceGroup';
import AmountField from '../../components/products/AmountField';
import { useFormat } from '../../hooks/useFormat';
import LineProblems from './LineProblems';
import { doseRange, measureRange, productsOfLine } from './planText';

/** What the formula gives for a line that has an entry, and which dose the user takes. */
export default function DoseChoice({ line, plan }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { values, setFieldValue } = useFormikContext();
  const { basis, labelUnit, labelDose, minDose, maxPerHa, doseChoice, ownDose } = line.entry;
  const unit = LABEL_UNITS[labelUnit].productUnit;
  const path = `choices.${line.key}`;
  const products = productsOfLine(plan, line).filter(({ canopyPerHa }) => canopyPerHa);
  const underHalf = products.some((product) => product.underHalf);
  const isScaled = basis === 'area';
  const usual = isScaled ? 'canopy' : 'label';
  const isRemembered = doseChoice !== null && values.choices[line.key]?.labelUnit !== labelUnit;

  function choose(choice) {
    // Only a low dose that was confirmed as low is remembered for the product's next spray.
    const kept = choice === usual && !underHalf ? null : choice;
    setFieldValue(path, { option: line.option, labelUnit, doseChoice: kept, ownDose });
  }

  const canopyDoses = products.map(({ canopyPerHa }) => canopyPerHa);
  const shares = canopyDoses.map((dose) => (100 * dose) / labelDose);
  const limits = Object.entries({ minimum: minDose, cap: maxPerHa }).filter(([limit]) =>
    products.some(({ limitedBy }) => limitedBy === limit),
  );

  return (
    <>
      {isScaled && products.length > 0 && (
        <FactRow
          name={t('dose.formula')}
          value={t('dose.labelShare', {
            dose: doseRange(format, unit, canopyDoses),
            share: measureRange(format, 'percent', shares).replace(' ', ''),
          })}
        />
      )}
      {limits
        .filter(([limit]) => limit === 'cap' || (doseChoice ?? usual) === usual)
        .map(([limit, perHa]) => (
          <Words key={limit}>
            {t(`dose.limitedBy.${limit}`, { dose: productText(format, perHa, unit, 'perArea') })}
          </Words>
        ))}
      <ChoiceGroup
        label={t('dose.doseToMix')}
        hint={isRemembered ? t('dose.asLastTime') : undefined}
        options={DOSE_CHOICES.filter((choice) => isScaled || choice !== 'canopy')}
        labelOf={(choice) => t(`dose.choice.${choice}`)}
        value={doseChoice ?? (underHalf ? null : usual)}
        onChange={choose}
      />
      {doseChoice === 'own' && !isRemembered && (
        <AmountField path={path} field="ownDose" label={t('dose.ownDose')} />
      )}
      <LineProblems line={line} plan={plan} />
    </>
  );
}
