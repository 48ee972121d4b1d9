import { CROPS } from '@leafwall/core/records/enums.js';
import { TARGETS_BY_CROP, targetText } from '@leafwall/core/spraying/targets.js';
import { useField } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FormField from '../../components/forms/FormField';
import ManyChoiceField from '../../components/forms/ManyChoiceField';
import Panel from '../../components/layout/Panel';
import LabelDoseFields from '../../components/products/LabelDoseFields';
import LabelLimitFields from '../../components/products/LabelLimitFields';
import { useRecords } from '../../hooks/data/useRecords';
import { hasManySpecies } from '../Plots/cropText';
import { labelCropText, wholeCropOf } from './labelCrops';

/** One line of the label. Beside the five crops it offers the species that the farm grows. */
export default function LabelUseFields({ index, onRemove }) {
  const { t } = useTranslation();
  const path = `product.uses[${index}]`;
  const [{ value: use }] = useField(path);
  const [savedCrops] = useState(use.crops);
  const { records: plots } = useRecords('plots');
  const grown = plots.filter(({ crop }) => hasManySpecies(crop)).map(({ species }) => species);
  const ofCrops = use.crops.flatMap((crop) => TARGETS_BY_CROP[wholeCropOf(crop)]);
  const targets = [...new Set([...ofCrops, ...use.targets])];

  return (
    <Panel
      icon="leaf-outline"
      title={t('products.use', { number: index + 1 })}
      link={onRemove && { label: t('products.remove'), onPress: onRemove }}
    >
      <ManyChoiceField
        name={`${path}.crops`}
        label={t('products.field.crops')}
        hint={t('products.hint.crops')}
        options={[...new Set([...CROPS, ...grown, ...savedCrops])].filter(Boolean)}
        labelOf={(crop) => labelCropText(t, crop)}
      />
      {targets.length > 0 && (
        <ManyChoiceField
          name={`${path}.targets`}
          label={t('products.field.targets')}
          options={targets}
          labelOf={(target) => targetText(t, target)}
        />
      )}
      <FormField
        name={`${path}.otherTargets`}
        label={targets.length > 0 ? t('products.field.otherTargets') : t('products.field.targets')}
        hint={t('products.hint.otherTargets')}
      />
      <LabelDoseFields path={path} />
      <LabelLimitFields path={path} />
    </Panel>
  );
}
