import { diseasesToChooseFrom } from '@leafwall/core/diagnosis/symptomGuide.js';
import { observationSchema } from '@leafwall/core/records/schemas/captures.js';
import { useTranslation } from 'react-i18next';
import ChoiceField from '../../components/forms/ChoiceField';
import FormField from '../../components/forms/FormField';

export const ownDiagnosisSchema = observationSchema.pick(['ownDiagnosis', 'notes']);

export default function OwnDiagnosisFields({ subject }) {
  const { t } = useTranslation();
  const names = diseasesToChooseFrom(subject).map((disease) => t(`diseases.${disease}.name`));
  return (
    <>
      <FormField name="ownDiagnosis" label={t('diagnosis.own.disease')} />
      {names.length > 0 && (
        <ChoiceField
          name="ownDiagnosis"
          label={t('diagnosis.own.common')}
          options={[...new Set(names)]}
          labelOf={(name) => name}
          error={null}
          clearable
        />
      )}
      <FormField name="notes" label={t('diagnosis.own.notes')} multiline />
    </>
  );
}
