import { isDoneSpray } from '@leafwall/core/spraying/intervals.js';
import { missingFromRecord } from '@leafwall/core/spraying/sprayRecord.js';
import { group } from 'd3-array';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ChoiceGroup from '../../components/inputs/ChoiceGroup';
import Panel from '../../components/layout/Panel';
import BlankState from '../../components/status/BlankState';
import { useRecords } from '../../hooks/data/useRecords';
import JobList from './JobList';
import HolderPanel from './register/HolderPanel';
import RegisterGaps from './register/RegisterGaps';
import ShareButtons from './register/ShareButtons';

const ALL_YEARS = 'all';
const yearOf = ({ doneOn }) => doneOn.slice(0, 'YYYY'.length);
const isIncomplete = (spray) => missingFromRecord(spray).length > 0;

export default function SprayRegisterScreen() {
  const { t } = useTranslation();
  const { records: operations } = useRecords('operations');
  const everySpray = useMemo(() => operations.filter(isDoneSpray), [operations]);
  const byYear = useMemo(() => group(everySpray, yearOf), [everySpray]);
  const years = [...byYear.keys()].sort().reverse();
  const [chosenYear, setYear] = useState(null);
  const [onlyIncomplete, setOnlyIncomplete] = useState(false);

  const year = [ALL_YEARS, ...years].includes(chosenYear) ? chosenYear : years[0];
  const sprays = byYear.get(year) ?? everySpray;
  const incomplete = useMemo(() => sprays.filter(isIncomplete), [sprays]);
  const yearText = (option) => (option === ALL_YEARS ? t('register.allYears') : option);

  const header = (
    <>
      {sprays.length > 0 && (
        <Panel
          icon="document-text-outline"
          title={`${yearText(year)} · ${t('register.sprays', { count: sprays.length })}`}
        >
          {years.length > 1 && (
            <ChoiceGroup
              options={[...years, ALL_YEARS]}
              labelOf={yearText}
              value={year}
              onChange={setYear}
            />
          )}
          <ShareButtons
            range={year === ALL_YEARS ? {} : { from: `${year}-01-01`, to: `${year}-12-31` }}
          />
        </Panel>
      )}
      <HolderPanel />
      <RegisterGaps
        sprays={sprays}
        incomplete={incomplete}
        narrowed={onlyIncomplete}
        onNarrow={setOnlyIncomplete}
      />
    </>
  );

  return (
    <JobList
      operations={onlyIncomplete && incomplete.length > 0 ? incomplete : sprays}
      header={header}
      empty={
        <BlankState
          icon="document-text-outline"
          title={t('register.emptyTitle')}
          message={t('register.empty')}
        />
      }
    />
  );
}
