import { whyNoSpray } from '@leafwall/core/diagnosis/nextSteps.js';
import { diseasesToChooseFrom } from '@leafwall/core/diagnosis/symptomGuide.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/buttons/ActionButton';
import Words from '../../components/content/Words';
import FormPanel from '../../components/forms/FormPanel';
import Panel from '../../components/layout/Panel';
import { useRole } from '../../hooks/account/useRole';
import { useRecordWriter } from '../../hooks/data/useRecordWriter';
import { changedFields } from '../../utils/changedFields';
import DoseLink from './DoseLink';
import OwnDiagnosisFields, { ownDiagnosisSchema } from './OwnDiagnosisFields';

/** What a person made of the symptom, which stands beside the model's answer and never replaces it. */
export default function OwnDiagnosisPanel({
  observation: { id, ownDiagnosis, notes },
  subject,
  onDose,
}) {
  const { t } = useTranslation();
  const { canEdit } = useRole();
  const writer = useRecordWriter();
  const [opened, setOpened] = useState(null);
  const open = () => setOpened({ ownDiagnosis, notes });
  const written = Boolean(ownDiagnosis || notes);
  const disease = diseasesToChooseFrom(subject).find(
    (known) => t(`diseases.${known}.name`) === ownDiagnosis,
  );
  const noSprayHelps = disease && whyNoSpray(disease);

  return (
    <>
      {written && (
        <Panel
          icon="person-outline"
          title={t('diagnosis.own.title')}
          link={canEdit && { label: t('common.edit'), onPress: open }}
        >
          {ownDiagnosis && <Words variant="title">{ownDiagnosis}</Words>}
          {notes && <Words>{notes}</Words>}
          {ownDiagnosis && !noSprayHelps && (
            <DoseLink disease={disease} name={ownDiagnosis} onDose={onDose} />
          )}
        </Panel>
      )}
      {!written && canEdit && (
        <ActionButton
          kind="tinted"
          icon="create-outline"
          label={t('diagnosis.own.add')}
          onPress={open}
        />
      )}
      {opened && (
        <FormPanel
          title={t('diagnosis.own.title')}
          schema={ownDiagnosisSchema}
          initialValues={opened}
          submit={{ label: t('common.save') }}
          onSubmit={(values) => writer.update('observations', id, changedFields(opened, values))}
          onClose={() => setOpened(null)}
        >
          <OwnDiagnosisFields subject={subject} />
        </FormPanel>
      )}
    </>
  );
}
