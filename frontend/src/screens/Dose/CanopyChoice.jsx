import { useTranslation } from 'react-i18next';
import FactRow from '../../components/content/FactRow';
import ChoiceField from '../../components/forms/ChoiceField';
import MeasureField from '../../components/forms/MeasureField';
import NoticeBox from '../../components/status/NoticeBox';
import { useFormat } from '../../hooks/useFormat';

export default function CanopyChoice({ sources, trvSource }) {
  const { t } = useTranslation();
  const format = useFormat();
  const options = ['scan', 'dayMean'].filter((source) => sources?.[source]).concat('typed');
  const labels = {
    scan: sources?.isLatest ? t('dose.latestScan') : t('dose.thisScan'),
    dayMean: t('dose.dayMean'),
    typed: t('dose.typeTrv'),
  };
  const measured = sources?.[trvSource];

  return (
    <>
      {(sources || trvSource !== 'typed') && (
        <ChoiceField
          name="trvSource"
          label={t('dose.canopy')}
          options={options}
          labelOf={(source) => labels[source]}
        />
      )}
      {trvSource === 'typed' && (
        <MeasureField
          name="typedTrvM3Ha"
          quantity="trv"
          label={t('dose.trv')}
          hint={sources ? undefined : t('dose.noScan')}
        />
      )}
      {measured && (
        <>
          <FactRow name={t('dose.trv')} value={format.measure('trv', measured.trvM3Ha)} />
          <FactRow name={t('dose.scanned')} value={t('dose.age', { count: sources.ageDays })} />
          {sources.stale && <NoticeBox tone="caution" message={t('dose.stale')} />}
          {sources.scan.sample && <NoticeBox tone="caution" message={t('dose.sampleScan')} />}
        </>
      )}
    </>
  );
}
