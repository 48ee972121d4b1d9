import { MAP_VARIABLES, mapRecipeSchema, spraySchema } from '@leafwall/core/records/schemas/map.js';
import { labelUnit } from '@leafwall/core/records/schemas/product.js';
import { LABEL_UNITS } from '@leafwall/core/units/labelUnits.js';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import Words from '../../components/content/Words';
import ChoiceField from '../../components/forms/ChoiceField';
import FormField from '../../components/forms/FormField';
import FormPanel from '../../components/forms/FormPanel';
import SprayerField from '../../components/forms/SprayerField';
import AmountField from '../../components/products/AmountField';
import LabelUnitField from '../../components/products/LabelUnitField';

const formSchema = spraySchema.omit(['productUnit', 'labelDosePerHa']).shape({
  label: object({ labelUnit: labelUnit(), labelDose: spraySchema.fields.labelDosePerHa }),
  variable: mapRecipeSchema.fields.variable,
});

export default function PrescriptionPanel({ previous, onBuild, onClose }) {
  const { t } = useTranslation();

  function build({ variable, label, ...typed }) {
    const { productUnit } = LABEL_UNITS[label.labelUnit];
    const spray = { ...typed, productUnit, labelDosePerHa: label.labelDose };
    return onBuild({ kind: 'prescription', variable, spray });
  }

  return (
    <FormPanel
      title={t('mapping.layer.prescription')}
      schema={formSchema}
      initialValues={{
        variable: previous?.variable ?? 'trv',
        sprayerType: previous?.spray.sprayerType ?? null,
        productName: '',
        label: { labelUnit: null, labelDose: null },
      }}
      submit={{ label: t('maps.build'), icon: 'layers-outline' }}
      onSubmit={build}
      onClose={onClose}
    >
      {previous && <Words>{t('maps.replaces')}</Words>}
      <SprayerField />
      <FormField name="productName" label={t('products.field.name')} />
      <LabelUnitField path="label" />
      <AmountField
        path="label"
        field="labelDose"
        label={t('products.field.labelDose')}
        hint={t('products.basisHint.area')}
      />
      <ChoiceField
        name="variable"
        label={t('maps.zonesFrom')}
        options={MAP_VARIABLES}
        labelOf={(variable) => variable.toUpperCase()}
      />
      <Words variant="caption">{t('dose.labelPrevails')}</Words>
    </FormPanel>
  );
}
