import { isRegulated, offersDose } from '@leafwall/core/diagnosis/nextSteps.js';
import { doubtOf, isDoubtful, verdictOf } from '@leafwall/core/diagnosis/verdict.js';
import { useTranslation } from 'react-i18next';
import NoticeBox from '../../components/status/NoticeBox';
import CandidateCard from './CandidateCard';

/** The three candidates, under the reason for doubting them if there is one. */
export default function Answer({ result, confirmedDisease, onDose }) {
  const { t } = useTranslation();
  const verdict = verdictOf(result);
  const doubt = doubtOf(result);
  const leading = confirmedDisease ?? (doubt ? null : result.candidates[0].disease);
  const regulatedNames = result.candidates
    .filter(({ disease }) => isRegulated(disease))
    .map(({ disease }) => t(`diseases.${disease}.name`));

  return (
    <>
      {doubt && !confirmedDisease && (
        <NoticeBox
          tone="caution"
          title={isDoubtful(verdict) && t(`diagnosis.verdict.${verdict}`)}
          message={t(`diagnosis.why.${doubt}`)}
        />
      )}
      {result.candidates.map((candidate) => (
        <CandidateCard
          key={candidate.disease}
          {...candidate}
          leading={candidate.disease === leading}
          onDose={offersDose(candidate, confirmedDisease) && onDose}
        />
      ))}
      {regulatedNames.length > 0 && (
        <NoticeBox
          tone="caution"
          icon="megaphone-outline"
          title={t('diagnosis.regulated.title', { names: regulatedNames.join(', ') })}
          message={t('diagnosis.regulated.message')}
        />
      )}
    </>
  );
}
