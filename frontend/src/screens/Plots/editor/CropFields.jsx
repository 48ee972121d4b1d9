import { CROPS, SPECIES_BY_CROP } from '@leafwall/core/records/enums.js';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import ChoiceField from '../../../components/forms/ChoiceField';
import { hasManySpecies } from '../cropText';

export default function CropFields({ clearable }) {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext();

  function chooseCrop(crop) {
    if (crop === values.crop) return;
    const species = crop && !hasManySpecies(crop) ? SPECIES_BY_CROP[crop][0] : null;
    setValues({ ...values, crop, species });
  }

  return (
    <>
      <ChoiceField
        name="crop"
        label={t('plots.field.crop')}
        options={CROPS}
        labelOf={(crop) => t(`terms.crop.${crop}`)}
        onChange={chooseCrop}
        clearable={clearable}
      />
      {hasManySpecies(values.crop) && (
        <ChoiceField
          name="species"
          label={t('plots.field.species')}
          hint={t('plots.editor.speciesHint')}
          options={SPECIES_BY_CROP[values.crop]}
          labelOf={(species) => t(`terms.species.${species}`)}
          clearable
        />
      )}
    </>
  );
}
