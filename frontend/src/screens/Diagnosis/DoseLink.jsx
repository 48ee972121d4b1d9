import { RISK_MODEL_OF } from '@leafwall/core/diagnosis/recentWeather.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import TextLink from '../../components/buttons/TextLink';
import { space } from '../../constants/metrics';

/**
 * Hands `onDose` the calculator's target: the disease's risk model, so that the spray counts as
 * cover against it, or else its `name`. The product stays the user's choice.
 */
export default function DoseLink({ disease, name, onDose }) {
  const { t } = useTranslation();
  return (
    <TextLink
      label={t('diagnosis.dose')}
      aria-label={t('diagnosis.doseFor', { target: name })}
      onPress={() => onDose(RISK_MODEL_OF[disease] ?? name)}
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginVertical: -space.md },
});
