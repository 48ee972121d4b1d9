import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/buttons/ActionButton';
import FactRow from '../../components/content/FactRow';
import Panel from '../../components/layout/Panel';
import ScrollPage from '../../components/layout/ScrollPage';
import BusyState from '../../components/status/BusyState';
import MissingRecord from '../../components/status/MissingRecord';
import FailureNotice from '../../components/status/FailureNotice';
import { useRole } from '../../hooks/account/useRole';
import { useRecord } from '../../hooks/data/useRecord';
import { useRecordWriter } from '../../hooks/data/useRecordWriter';
import { useObservationPhoto } from '../../hooks/diagnosis/useObservationPhoto';
import { usePlot } from '../../hooks/plots/usePlot';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormat } from '../../hooks/useFormat';
import ObservationResult from './ObservationResult';
import OwnDiagnosisPanel from './OwnDiagnosisPanel';
import PlacePanel from './PlacePanel';
import SymptomGuide from './SymptomGuide';
import SymptomPhoto from './SymptomPhoto';

function ObservationDetails({ observation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const plot = usePlot();
  const { canEdit } = useRole();
  const writer = useRecordWriter();
  const confirm = useConfirm();
  const photo = useObservationPhoto(observation);
  const subject = { crop: plot.crop, species: plot.species, organ: observation.organ };
  const move = (place) => writer.update('observations', observation.id, place);
  const openDose = (target) => navigation.navigate('Dose', { plotId: plot.id, target });

  const deletion = useAction(async () => {
    const question = {
      title: t('diagnosis.deleteTitle'),
      message: t('diagnosis.deleteMessage'),
      confirmLabel: t('common.delete'),
    };
    if (!(await confirm(question))) return;
    await writer.remove('observations', observation.id);
    navigation.goBack();
  });

  return (
    <ScrollPage>
      <Panel>
        {photo.failure ? (
          <FailureNotice
            failure={photo.failure}
            action={{ label: t('diagnosis.loadPhoto'), onPress: photo.retry }}
          />
        ) : (
          <SymptomPhoto uri={photo.uri} />
        )}
        {observation.confirmedDisease && (
          <FactRow
            name={t('diagnosis.check.confirmed')}
            value={t(`diseases.${observation.confirmedDisease}.name`)}
          />
        )}
        <FactRow name={t('diagnosis.organ')} value={t(`terms.organ.${observation.organ}`)} />
        <FactRow
          name={t('diagnosis.recorded')}
          value={format.dateTime(observation.capturedAt, plot.timeZone)}
        />
      </Panel>
      <OwnDiagnosisPanel observation={observation} subject={subject} onDose={openDose} />
      <ObservationResult observation={observation} onDose={openDose} />
      <SymptomGuide subject={subject} />
      <PlacePanel place={observation} onMove={canEdit && move} />
      <FailureNotice failure={deletion.failure} />
      {canEdit && (
        <ActionButton
          kind="destroy"
          icon="trash-outline"
          label={t('diagnosis.delete')}
          busy={deletion.busy}
          onPress={deletion.run}
        />
      )}
    </ScrollPage>
  );
}

export default function ObservationScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { observationId } = useRoute().params;
  const { record, loading } = useRecord('observations', observationId);

  if (record) return <ObservationDetails observation={record} />;
  if (loading) return <BusyState message={t('diagnosis.list.loading')} />;
  return (
    <MissingRecord
      id={observationId}
      icon="leaf-outline"
      title={t('diagnosis.goneTitle')}
      message={t('diagnosis.gone')}
      action={{ label: t('common.goBack'), onPress: navigation.goBack }}
    />
  );
}
