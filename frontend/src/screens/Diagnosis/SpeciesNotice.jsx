import { needsSpecies } from '@leafwall/core/diagnosis/coverage.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import NoticeBox from '../../components/status/NoticeBox';
import { usePlot } from '../../hooks/plots/usePlot';

/** Asks for the plot's species where, without it, a pear would be answered as an apple. */
export default function SpeciesNotice({ subject }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plot = usePlot();
  if (!needsSpecies(subject)) return null;
  return (
    <NoticeBox
      tone="caution"
      message={t('diagnosis.noSpecies')}
      action={{
        label: t('diagnosis.setSpecies'),
        onPress: () => navigation.navigate('PlotEditor', { plotId: plot.id }),
      }}
    />
  );
}
