import { doseUnit } from '@leafwall/core/records/schemas/fields.js';
import { MAP_VARIABLES, mapRecipeSchema, spraySchema } from '@leafwall/core/records/schemas/map.js';
import { productUnitOf } from '@leafwall/core/units/product.js';
import { useTranslation } from 'react-i18next';
import Words from '../../components/content/Words';
import ChoiceField from '../../components/forms/ChoiceField';
import FormField from '../../components/forms/FormField';
import FormPanel from '../../components/forms/FormPanel';
import LabelDoseFields from '../../components/forms/LabelDoseFields';
import SprayerField from '../../components/forms/SprayerField';

const formSchema = spraySchema
  .omit(['productUnit'])
  .shape({ doseUnit: doseUnit(), variable: mapRecipeSchema.fields.variable });

export default function PrescriptionPanel({ previous, onBuild, onClose }) {
  const { t } = useTranslation();

  function build({ variable, doseUnit: unit, ...typed }) {
    const spray = { ...typed, productUnit: productUnitOf(unit) };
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
        doseUnit: null,
        labelDosePerHa: null,
      }}
      submit={{ label: t('maps.build'), icon: 'layers-outline' }}
      onSubmit={build}
      onClose={onClose}
    >
      {previous && <Words>{t('maps.replaces')}</Words>}
      <SprayerField />
      <FormField name="productName" label={t('dose.productName')} />
      <LabelDoseFields />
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
