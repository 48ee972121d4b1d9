import { WORKSPACE_FORMATS } from '@leafwall/core/records/schemas/exportRequest.js';
import { useFormikContext } from 'formik';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import LinkRow from '../../components/content/LinkRow';
import Words from '../../components/content/Words';
import SearchBox from '../../components/inputs/SearchBox';
import Panel from '../../components/layout/Panel';
import SlideUpPanel from '../../components/layout/SlideUpPanel';
import { useFormat } from '../../hooks/useFormat';
import { sortedByName } from '../../utils/ordering';
import { search } from '../../utils/textSearch';
import { plotSearchTexts } from '../Plots/plotSearchTexts';
import { formatChoice } from './exportContents';

/** A slide-up panel draws every row, so a longer list is reached by searching. */
const LISTED_PLOTS = 30;

export default function PlotChoice({ plots }) {
  const { values, setValues } = useFormikContext();
  const [choosing, setChoosing] = useState(false);

  function choose(plotId) {
    const format = WORKSPACE_FORMATS.includes(values.format) ? values.format : 'csv';
    const losesMaps = plotId === null && values.format !== 'csv';
    setValues({ ...values, plotId, ...(losesMaps && formatChoice(format, plotId)) });
    setChoosing(false);
  }

  return (
    <Panel>
      <PlotRow
        plot={plots.find(({ id }) => id === values.plotId)}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <PlotPicker plots={plots} onChoose={choose} onClose={() => setChoosing(false)} />
      )}
    </Panel>
  );
}

function PlotPicker({ plots, onChoose, onClose }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const sorted = useMemo(() => sortedByName(plots), [plots]);
  const found = search(sorted, query, (plot) => plotSearchTexts(plot, t));
  return (
    <SlideUpPanel title={t('exports.plot')} onClose={onClose}>
      {plots.length > LISTED_PLOTS && (
        <SearchBox label={t('exports.search')} query={query} onChange={setQuery} />
      )}
      <PlotRow onPress={() => onChoose(null)} />
      {found.slice(0, LISTED_PLOTS).map((plot) => (
        <PlotRow key={plot.id} plot={plot} onPress={() => onChoose(plot.id)} />
      ))}
      {found.length > LISTED_PLOTS && <Words centred>{t('exports.morePlots')}</Words>}
    </SlideUpPanel>
  );
}

/** One plot or, without one, all of them. */
function PlotRow({ plot, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!plot) {
    return (
      <LinkRow
        icon="albums-outline"
        title={t('exports.allPlots')}
        subtitle={t('exports.allPlotsHint')}
        onPress={onPress}
      />
    );
  }
  const subtitle = `${t(`terms.crop.${plot.crop}`)} · ${format.measure('area', plot.areaHa)}`;
  return <LinkRow icon="leaf-outline" title={plot.name} subtitle={subtitle} onPress={onPress} />;
}
