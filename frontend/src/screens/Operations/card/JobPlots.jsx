import { productText } from '@leafwall/core/units/product.js';
import { useNavigation } from '@react-navigation/native';
import { sum } from 'd3-array';
import { useTranslation } from 'react-i18next';
import LinkRow from '../../../components/content/LinkRow';
import Disclosure from '../../../components/layout/Disclosure';
import { useWorkByPlot } from '../../../hooks/spraying/useWorkByPlot';
import { useFormat } from '../../../hooks/useFormat';
import { sortedByName } from '../../../utils/ordering';

function PlotRows({ operations }) {
  const format = useFormat();
  const navigation = useNavigation();
  const { plotOf } = useWorkByPlot();

  function amountsOn(plot) {
    const { waterLHa, products } = operations.find(({ plotId }) => plotId === plot.id);
    const doses = products.map(({ dosePerHa, unit }) =>
      productText(format, dosePerHa, unit, 'perArea'),
    );
    return [waterLHa && format.measure('waterRate', waterLHa), doses.join(' + ')]
      .filter(Boolean)
      .join(' · ');
  }

  return sortedByName(operations.map(plotOf)).map((plot) => (
    <LinkRow
      key={plot.id}
      title={plot.name}
      subtitle={amountsOn(plot)}
      onPress={() => navigation.navigate('PlotDetail', { plotId: plot.id, screen: 'Operations' })}
    />
  ));
}

/** The plots of a job, each with its own water and doses. */
export default function JobPlots({ operations }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { plotOf } = useWorkByPlot();
  const areaHa = sum(
    operations,
    (operation) => operation.treatedAreaHa ?? plotOf(operation).areaHa,
  );
  const values = { count: operations.length, area: format.measure('area', areaHa) };
  return (
    <Disclosure label={t('operations.plotsAndArea', values)}>
      <PlotRows operations={operations} />
    </Disclosure>
  );
}
