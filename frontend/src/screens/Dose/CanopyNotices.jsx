import { canopyAge } from '@leafwall/core/canopy/plotCanopy.js';
import { useTranslation } from 'react-i18next';
import { weakMapMemoize } from 'reselect';
import NoticeBox from '../../components/status/NoticeBox';
import { useNow } from '../../hooks/useNow';
import { plotNames } from '../Operations/plotNames';

// Plots measured on the same day share the answer, which spares a date calculation for each.
const isStale = weakMapMemoize(
  (day, crop, timeZone, now) => canopyAge(day, { crop, timeZone }, now).stale,
  { maxSize: 1000 },
);

/** The cautions about the canopies of a plan, each given once for all its plots. */
export default function CanopyNotices({ sites }) {
  const { t } = useTranslation();
  const now = useNow();
  const cautions = {
    stale: ({ plot, canopy }) => canopy?.day && isStale(canopy.day, plot.crop, plot.timeZone, now),
    elsewhere: ({ sources, source }) => sources.isElsewhere && source === 'scan',
    sampleScan: ({ sources, source }) => sources.isSample && ['scan', 'dayMean'].includes(source),
  };

  return Object.entries(cautions).map(([caution, applies]) => {
    const plots = sites.filter(applies).map(({ plot }) => plot);
    const message = t(`dose.caution.${caution}`, { plots: plotNames(plots, t) });
    return plots.length > 0 && <NoticeBox key={caution} tone="caution" message={message} />;
  });
}
