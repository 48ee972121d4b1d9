import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import NoticeBox from '../../components/status/NoticeBox';
import { useRecords } from '../../hooks/data/useRecords';
import { sortedByName } from '../../utils/ordering';
import { someNames } from '../../utils/someNames';

const NAMES_AT_FIRST = 8;
const NAMES_PER_PRESS = 100;

/** Access is to a whole workspace, so the owner sees what an invitation opens before sending it. */
export default function ExposedPlots() {
  const { t } = useTranslation();
  const { records: plots } = useRecords('plots');
  const [shownCount, setShownCount] = useState(NAMES_AT_FIRST);

  if (plots.length === 0) return <NoticeBox icon="eye-outline" message={t('sharing.willSeeAll')} />;

  const hasMore = plots.length > shownCount;
  const showMore = () => setShownCount(shownCount + NAMES_PER_PRESS);
  return (
    <NoticeBox
      tone="caution"
      icon="eye-outline"
      message={t('sharing.willSee', {
        count: plots.length,
        names: someNames(sortedByName(plots), shownCount),
      })}
      action={hasMore && { label: t('sharing.morePlots'), onPress: showMore }}
    />
  );
}
