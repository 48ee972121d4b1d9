import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import WorkspaceSwitcher from '../../Farm/WorkspaceSwitcher';

export default function WorkspaceHeading({ rows }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const totalHa = rows.reduce((sum, { plot }) => sum + plot.areaHa, 0);

  if (rows.length === 0) return <WorkspaceSwitcher />;
  return (
    <WorkspaceSwitcher
      caption={t('plots.home.totals', {
        count: rows.length,
        plots: format.number(rows.length),
        area: format.measure('area', totalHa),
      })}
      link={{ label: t('plots.home.import'), onPress: () => navigation.navigate('PlotImport') }}
    />
  );
}
