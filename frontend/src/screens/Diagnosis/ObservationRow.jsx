import { isDoubtful, verdictOf } from '@leafwall/core/diagnosis/verdict.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import IconDisc from '../../components/content/IconDisc';
import LinkRow from '../../components/content/LinkRow';
import { radius, TOUCH } from '../../constants/metrics';
import { useObservationPhoto } from '../../hooks/diagnosis/useObservationPhoto';
import { usePlot } from '../../hooks/plots/usePlot';
import { useFormat } from '../../hooks/useFormat';

function headlineOf(observation, t, format) {
  if (observation.ownDiagnosis) return observation.ownDiagnosis;
  if (observation.confirmedDisease) {
    const name = t(`diseases.${observation.confirmedDisease}.name`);
    return `${name} · ${t('diagnosis.check.confirmed')}`;
  }
  if (observation.status === 'failed') return t('diagnosis.list.failed');
  if (observation.status !== 'identified') return t('diagnosis.list.waiting');
  const verdict = verdictOf(observation);
  if (isDoubtful(verdict)) return t(`diagnosis.verdict.${verdict}`);
  const [{ disease, probability }] = observation.candidates;
  return `${t(`diseases.${disease}.name`)} · ${format.measure('percent', 100 * probability, 1)}`;
}

export default function ObservationRow({ observation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const plot = usePlot();
  const { uri } = useObservationPhoto(observation);
  const organ = t(`terms.organ.${observation.organ}`);
  return (
    <LinkRow
      leading={
        uri ? (
          <Image source={{ uri }} resizeMethod="resize" style={styles.thumbnail} />
        ) : (
          <IconDisc icon="leaf-outline" size={TOUCH} />
        )
      }
      title={headlineOf(observation, t, format)}
      subtitle={`${organ} · ${format.dateTime(observation.capturedAt, plot.timeZone)}`}
      onPress={() =>
        navigation.navigate('Observation', { plotId: plot.id, observationId: observation.id })
      }
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: TOUCH, height: TOUCH, borderRadius: radius.input },
});
