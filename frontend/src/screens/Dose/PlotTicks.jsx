import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/buttons/ActionButton';
import Words from '../../components/content/Words';
import SearchBox from '../../components/inputs/SearchBox';
import TickRow from '../../components/inputs/TickRow';
import FirstFew from '../../components/layout/FirstFew';
import SlideUpPanel from '../../components/layout/SlideUpPanel';
import { useFormat } from '../../hooks/useFormat';
import { search } from '../../utils/textSearch';
import { cropText } from '../Plots/cropText';
import { plotSearchTexts } from '../Plots/plotSearchTexts';

const SEARCH_FROM = 10;
const PLOTS_AT_A_TIME = 20;

/** Whole sets to tick at once: all that the search has found, and each crop among them. */
function groupsOf(found, t) {
  const crops = [...new Set(found.map(({ crop }) => crop))];
  const ofCrop = (crop) => ({
    title: t('dose.allOfCrop', { crop: t(`terms.crop.${crop}`) }),
    plots: found.filter((plot) => plot.crop === crop),
  });
  const groups = [
    { title: t('dose.allPlots'), plots: found },
    ...(crops.length > 1 ? crops.map(ofCrop) : []),
  ];
  return groups.filter(({ plots }) => plots.length > 1);
}

export default function PlotTicks({ plots, plotIds, onChange, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [query, setQuery] = useState('');
  const found = search(plots, query, (plot) => plotSearchTexts(plot, t));
  const ticked = new Set(plotIds);

  function ticksOf(some) {
    const ids = new Set(some.map(({ id }) => id));
    const others = () => plotIds.filter((id) => !ids.has(id));
    return {
      ticked: some.every(({ id }) => ticked.has(id)),
      onChange: (on) => onChange(on ? [...others(), ...ids] : others()),
    };
  }

  return (
    <SlideUpPanel
      title={t('dose.choosePlotsTitle')}
      onClose={onClose}
      footer={<ActionButton label={t('dose.goOn', { count: ticked.size })} onPress={onClose} />}
    >
      {plots.length >= SEARCH_FROM && (
        <SearchBox label={t('dose.searchPlots')} query={query} onChange={setQuery} />
      )}
      {groupsOf(found, t).map(({ title, plots: some }) => (
        <TickRow
          key={title}
          icon="layers-outline"
          title={title}
          subtitle={t('dose.plotCount', { count: some.length })}
          {...ticksOf(some)}
        />
      ))}
      <FirstFew items={found} step={PLOTS_AT_A_TIME}>
        {(plot) => (
          <TickRow
            key={plot.id}
            title={plot.name}
            subtitle={`${cropText(plot, t)} · ${format.measure('area', plot.areaHa)}`}
            {...ticksOf([plot])}
          />
        )}
      </FirstFew>
      {found.length === 0 && <Words>{t('forms.noMatch')}</Words>}
    </SlideUpPanel>
  );
}
