import { ORGANS } from '@leafwall/core/records/enums.js';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { mixed } from 'yup';
import Form from '../../components/forms/Form';
import LeaveGuard from '../../components/forms/LeaveGuard';
import SubmitButton from '../../components/forms/SubmitButton';
import ChoiceGroup from '../../components/inputs/ChoiceGroup';
import Disclosure from '../../components/layout/Disclosure';
import Panel from '../../components/layout/Panel';
import ScrollPage from '../../components/layout/ScrollPage';
import BlankState from '../../components/status/BlankState';
import { useRole } from '../../hooks/account/useRole';
import { useSaveObservation } from '../../hooks/diagnosis/useSaveObservation';
import { usePlot } from '../../hooks/plots/usePlot';
import { usePlotPosition } from '../../hooks/plots/usePlotPosition';
import GapNotice from './GapNotice';
import Identification from './Identification';
import KnownDiseases from './KnownDiseases';
import OwnDiagnosisFields, { ownDiagnosisSchema } from './OwnDiagnosisFields';
import PhotoButtons from './PhotoButtons';
import PlacePanel from './PlacePanel';
import SpeciesNotice from './SpeciesNotice';
import SymptomGuide from './SymptomGuide';
import SymptomPhoto from './SymptomPhoto';

const schema = ownDiagnosisSchema.shape({ photo: mixed().required() });
const BLANK = { photo: null, ownDiagnosis: null, notes: null };

function DiagnosisForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plot = usePlot();
  const saveObservation = useSaveObservation(plot);
  const here = usePlotPosition(plot);
  const [organ, setOrgan] = useState('leaf');
  // The observation belongs where the photo was taken, even if the user walks on before saving.
  const [pinnedPlace, setPinnedPlace] = useState(null);
  const place = pinnedPlace ?? here.place;
  const subject = { crop: plot.crop, species: plot.species, organ };

  // Confirming a candidate, or asking for its dose, saves the observation on the way.
  const shortcut = useRef({});

  async function save(values) {
    const { confirmedDisease = null, target } = shortcut.current;
    const observationId = await saveObservation({ ...values, organ, confirmedDisease, ...place });
    navigation.replace('Observation', { plotId: plot.id, observationId });
    if (target) navigation.navigate('Dose', { plotId: plot.id, target });
  }

  async function takeShortcut(chosen, submitForm) {
    shortcut.current = chosen;
    await submitForm();
    shortcut.current = {};
  }

  return (
    <Form schema={schema} initialValues={BLANK} onSubmit={save}>
      {({ values: { photo }, setFieldValue, submitForm }) => (
        <ScrollPage>
          <LeaveGuard />
          <Panel>
            <ChoiceGroup
              label={t('diagnosis.organ')}
              options={ORGANS}
              labelOf={(option) => t(`terms.organ.${option}`)}
              value={organ}
              onChange={setOrgan}
            />
            {photo && <SymptomPhoto uri={photo.uri} />}
            <PhotoButtons
              first={!photo}
              onChosen={(chosen) => {
                setFieldValue('photo', chosen);
                if (place.locationSource === 'manual') return;
                setPinnedPlace(here.place.locationSource === 'gps' ? here.place : null);
              }}
            />
          </Panel>
          <SpeciesNotice subject={subject} />
          {photo ? (
            <Identification
              photo={photo}
              subject={subject}
              onDose={(target) => takeShortcut({ target }, submitForm)}
              onConfirm={(confirmedDisease) => takeShortcut({ confirmedDisease }, submitForm)}
            />
          ) : (
            <GapNotice subject={subject} />
          )}
          <SymptomGuide subject={subject} />
          <KnownDiseases subject={subject} />
          {photo && (
            <>
              <PlacePanel
                place={place}
                locating={here.locating && !pinnedPlace}
                fromGallery={photo.fromGallery}
                onMove={setPinnedPlace}
              />
              <Disclosure label={t('diagnosis.own.add')}>
                <Panel>
                  <OwnDiagnosisFields subject={subject} />
                </Panel>
              </Disclosure>
              <SubmitButton label={t('diagnosis.save')} icon="checkmark-outline" />
            </>
          )}
        </ScrollPage>
      )}
    </Form>
  );
}

export default function DiagnosisScreen() {
  const { t } = useTranslation();
  const { canEdit } = useRole();
  if (canEdit) return <DiagnosisForm />;
  return (
    <BlankState
      icon="eye-outline"
      title={t('terms.role.viewer')}
      message={t('access.refusal.viewOnly')}
    />
  );
}
