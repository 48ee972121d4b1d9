import { useTranslation } from 'react-i18next';
import NoticeBox from '../../components/status/NoticeBox';
import { problemText } from './planText';

const QUESTIONS = ['doseNotChosen', 'ownDoseMissing', 'targetNotChosen'];

export default function LineProblems({ line, plan }) {
  const { t } = useTranslation();
  return plan.problems
    .filter(({ key }) => key === line.key)
    .map((problem) => (
      <NoticeBox
        key={problem.fault}
        tone={QUESTIONS.includes(problem.fault) ? 'caution' : 'danger'}
        message={problemText(t, problem)}
      />
    ));
}
