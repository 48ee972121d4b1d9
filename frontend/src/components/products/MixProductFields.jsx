import { labelDoseText } from '@leafwall/core/units/product.js';
import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import FormField from '../forms/FormField';
import Panel from '../layout/Panel';
import SideBySide from '../layout/SideBySide';
import AmountField from './AmountField';
import IntervalFields from './IntervalFields';
import LabelUnitField from './LabelUnitField';
import TargetField from './TargetField';

/** One entry of the form's `products`. */
export default function MixProductFields({ index, onRemove }) {
  const { t } = useTranslation();
  const format = useFormat();
  const path = `products[${index}]`;
  const [{ value: entry }] = useField(path);
  const byLeafWall = entry.basis === 'leafWall';
  const field = (name) => ({ name: `${path}.${name}`, label: t(`operations.field.${name}`) });

  return (
    <Panel
      icon="flask-outline"
      title={entry.productId ? entry.name : t('operations.product', { number: index + 1 })}
      link={{ label: t('operations.removeProduct'), onPress: onRemove }}
    >
      {/* Renamed, a saved product would lend its copper, groups and limits to another. */}
      {!entry.productId && <FormField {...field('name')} />}
      <FormField {...field('authorisationNumber')} />
      <TargetField name={`${path}.target`} />
      <LabelUnitField path={path} />
      <SideBySide>
        <AmountField
          path={path}
          field={byLeafWall ? 'labelDosePerHa' : 'labelDose'}
          label={t('operations.field.labelDosePerHa')}
          hint={entry.minDose || byLeafWall ? labelDoseText(format, entry) : undefined}
        />
        <AmountField path={path} field="dosePerHa" label={t('operations.field.dosePerHa')} />
      </SideBySide>
      <IntervalFields path={path} />
    </Panel>
  );
}
