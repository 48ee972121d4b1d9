import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import TextLink from '../../components/buttons/TextLink';
import { space } from '../../constants/metrics';
import { usePlot } from '../../hooks/plots/usePlot';

/** Opens the dose calculator on a `target` disease. The product stays the user's choice. */
export default function DoseLink({ target }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plot = usePlot();
  return (
    <TextLink
      label={t('diagnosis.dose')}
      aria-label={t('diagnosis.doseFor', { target })}
      onPress={() => navigation.navigate('Dose', { plotId: plot.id, target })}
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginVertical: -space.md },
});
