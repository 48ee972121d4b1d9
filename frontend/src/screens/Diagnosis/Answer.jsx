import { neverSeenHealthy } from '@leafwall/core/diagnosis/coverage.js';
import { isDoubtful, verdictOf } from '@leafwall/core/diagnosis/verdict.js';
import { useTranslation } from 'react-i18next';
import NoticeBox from '../../components/status/NoticeBox';
import CandidateCard from './CandidateCard';

/** The three candidates, under the reason for doubting them if there is one. */
export default function Answer({ result }) {
  const { t } = useTranslation();
  const verdict = verdictOf(result);
  const doubted = isDoubtful(verdict);
  const reason = (result.plant && result.gap) || verdict;
  return (
    <>
      {doubted && (
        <NoticeBox
          tone="caution"
          title={t(`diagnosis.verdict.${verdict}`)}
          message={t(`diagnosis.why.${reason}`)}
        />
      )}
      {!doubted && neverSeenHealthy(result.candidates[0].disease) && (
        <NoticeBox tone="caution" message={t('diagnosis.neverSeenHealthy')} />
      )}
      {result.candidates.map((candidate, index) => (
        <CandidateCard key={candidate.disease} {...candidate} leading={index === 0 && !doubted} />
      ))}
    </>
  );
}
