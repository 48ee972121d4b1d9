import { targetText } from '@leafwall/core/spraying/targets.js';
import { labelDoseText } from '@leafwall/core/units/product.js';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Words from '../../components/content/Words';
import ChoiceGroup from '../../components/inputs/ChoiceGroup';
import TickRow from '../../components/inputs/TickRow';
import { palette } from '../../constants/colors';
import { space } from '../../constants/metrics';
import { useFormat } from '../../hooks/useFormat';
import { plotNames } from '../Operations/plotNames';
import { labelCropsText } from '../Products/labelCrops';
import DoseChoice from './DoseChoice';
import LineProblems from './LineProblems';

/** A saved product to tick. Once ticked it shows its target and dose, for each crop of the plan. */
export default function SavedProduct({ product, uses, plan, ...tick }) {
  const { t } = useTranslation();
  const format = useFormat();
  const targets = [...new Set(uses.flatMap((use) => use.targets))];
  const facts = [
    uses.length === 1 && labelDoseText(format, uses[0]),
    targets.map((target) => targetText(t, target)).join(', '),
  ];
  const lines = plan.lines.filter((line) => line.product === product);

  return (
    <View style={styles.product}>
      <TickRow title={product.name} subtitle={facts.filter(Boolean).join(' · ')} {...tick} />
      {lines.map((line) => (
        <Line key={line.key} line={line} plan={plan} namesPlots={lines.length > 1} />
      ))}
    </View>
  );
}

function Line({ line, plan, namesPlots }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { setFieldValue } = useFormikContext();
  const { product, options } = line;
  const plots = plan.sites.map(({ plot }) => plot).filter(({ id }) => line.plotIds.has(id));
  const dosesDiffer = options.some(({ useIndex }) => useIndex !== options[0].useIndex);
  const cropsOf = ({ useIndex }) => labelCropsText(t, product.uses[useIndex]);
  const cropsDiffer = new Set(options.map(cropsOf)).size > 1;

  const nameOf = (option) =>
    [
      cropsDiffer && cropsOf(option),
      targetText(t, option.target),
      dosesDiffer && labelDoseText(format, product.uses[option.useIndex]),
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <>
      {namesPlots && options.length > 0 && <Words variant="caption">{plotNames(plots, t)}</Words>}
      {options.length > 1 && (
        <ChoiceGroup
          label={t('products.field.target')}
          options={options.map((_, index) => index)}
          labelOf={(index) => nameOf(options[index])}
          value={options.indexOf(line.option)}
          onChange={(index) => setFieldValue(`choices.${line.key}`, { option: options[index] })}
        />
      )}
      {line.entry ? (
        <DoseChoice line={line} plan={plan} />
      ) : (
        <LineProblems line={line} plan={plan} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  product: { gap: space.md, paddingTop: space.sm, borderTopWidth: 1, borderTopColor: palette.rule },
});
