import { diseasesToLookFor } from '@leafwall/core/diagnosis/symptomGuide.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Words from '../../components/content/Words';
import Panel from '../../components/layout/Panel';
import { palette } from '../../constants/colors';
import { space } from '../../constants/metrics';

export default function SymptomGuide({ subject }) {
  const { t } = useTranslation();
  const diseases = diseasesToLookFor(subject);
  if (diseases.length === 0) return null;
  return (
    <Panel icon="book-outline" title={t('diagnosis.guide')}>
      {diseases.map((disease) => (
        <View key={disease} style={styles.entry}>
          <Words variant="label">{t(`diseases.${disease}.name`)}</Words>
          <Words>{t(`diseases.${disease}.on.${subject.organ}`)}</Words>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  entry: { gap: space.xs, paddingTop: space.md, borderTopWidth: 1, borderColor: palette.rule },
});
