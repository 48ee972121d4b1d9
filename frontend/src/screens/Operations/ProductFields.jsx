import { useTranslation } from 'react-i18next';
import Words from '../../components/content/Words';
import DoseAmountField from '../../components/forms/DoseAmountField';
import DoseUnitField from '../../components/forms/DoseUnitField';
import FormField from '../../components/forms/FormField';
import NumberField from '../../components/forms/NumberField';
import Panel from '../../components/layout/Panel';
import SideBySide from '../../components/layout/SideBySide';

export default function ProductFields({ index, onRemove }) {
  const { t } = useTranslation();
  const path = (field) => `products[${index}].${field}`;
  const field = (name) => ({ name: path(name), label: t(`operations.field.${name}`) });
  const amounts = { [path('labelDosePerHa')]: 'perArea', [path('dosePerHa')]: 'perArea' };

  return (
    <Panel
      icon="flask-outline"
      title={t('operations.product', { number: index + 1 })}
      link={{ label: t('operations.removeProduct'), onPress: onRemove }}
    >
      <FormField {...field('name')} />
      <FormField {...field('authorisationNumber')} />
      <DoseUnitField name={path('doseUnit')} amounts={amounts} />
      <SideBySide>
        <DoseAmountField {...field('labelDosePerHa')} unitName={path('doseUnit')} />
        <DoseAmountField {...field('dosePerHa')} unitName={path('doseUnit')} />
      </SideBySide>
      <SideBySide>
        <NumberField {...field('reentryHours')} unit={t('operations.hoursUnit')} />
        <NumberField {...field('preHarvestDays')} unit={t('operations.daysUnit')} />
      </SideBySide>
      <Words variant="caption">{t('operations.intervalsHint')}</Words>
    </Panel>
  );
}
