import { dayOf } from '@leafwall/core/time/days.js';
import { useFormikContext } from 'formik';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Words from '../../components/content/Words';
import SubmitButton from '../../components/forms/SubmitButton';
import WhenField from '../../components/forms/WhenField';
import AnswerPage from '../../components/layout/AnswerPage';
import Panel from '../../components/layout/Panel';
import { useSyncState } from '../../hooks/data/useSyncState';
import { useNow } from '../../hooks/useNow';
import ConnectionNotice from './ConnectionNotice';
import ContentsPanel from './ContentsPanel';
import { offeredContents } from './exportContents';
import FormatPanel from './FormatPanel';
import PlotChoice from './PlotChoice';

export default function ExportForm({ records }) {
  const { t } = useTranslation();
  const { values, errors } = useFormikContext();
  const { online } = useSyncState();
  const today = dayOf(useNow(), records.plots[0].timeZone);

  const offers = useMemo(() => offeredContents(values, records), [values, records]);
  const included = offers.filter((offer) => offer.included);
  const recordCount = included.reduce((sum, { count = 0 }) => sum + count, 0);
  const mapCount = included.filter(({ map }) => map).length;
  const summary = [
    recordCount > 0 && t('exports.records', { count: recordCount }),
    mapCount > 0 && t('exports.maps', { count: mapCount }),
    values.contents.includes('risk') && t('exports.content.risk'),
  ].filter(Boolean);

  const footer = (
    <>
      <Words variant="label" centred aria-live="polite">
        {summary.join(' · ') || t('exports.refusal.nothingToExport')}
      </Words>
      <SubmitButton
        icon="share-outline"
        label={t('exports.export', { format: t(`exports.format.${values.format}`) })}
        disabled={!online || summary.length === 0}
      />
    </>
  );

  return (
    <AnswerPage footer={footer}>
      <ConnectionNotice />
      <PlotChoice plots={records.plots} />
      <FormatPanel />
      {offers.some((offer) => 'count' in offer) && (
        <Panel icon="calendar-outline" title={t('exports.dates')}>
          {/* One under the other, since the calendar that iOS opens needs the full width. */}
          <WhenField name="from" label={t('exports.from')} opensAt={today} clearable />
          <WhenField
            name="to"
            label={t('exports.to')}
            error={errors.to && t('exports.endsBeforeStart')}
            opensAt={today}
            clearable
          />
          <Words variant="caption">{t('exports.datesHint')}</Words>
        </Panel>
      )}
      <ContentsPanel offers={offers} />
    </AnswerPage>
  );
}
