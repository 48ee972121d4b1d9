import { MISSING } from '@leafwall/core/units/createFormat.js';
import { useTranslation } from 'react-i18next';
import FactRow from '../../../components/content/FactRow';
import Words from '../../../components/content/Words';
import Disclosure from '../../../components/layout/Disclosure';
import { useFormat } from '../../../hooks/useFormat';
import { enteredFacts } from '../../Settings/enteredFacts';

/** Who changed the work after it was done and when, and for one plot what it said before. */
export default function Corrections({ operations, timeZone }) {
  const { t } = useTranslation();
  const format = useFormat();
  const corrections = operations.flatMap((operation) => operation.corrections);
  if (corrections.length === 0) return null;

  const lines = corrections.map(({ status, userName, at, reason }) => {
    const values = { name: userName ?? MISSING, when: format.dateTime(at, timeZone) };
    return [t(`operations.correction.${status}`, values), reason].filter(Boolean).join(': ');
  });
  const firstValues = Object.assign({}, ...corrections.map(({ before }) => before).reverse());
  const facts = operations.length === 1 ? enteredFacts(firstValues, { t, format }) : [];

  return (
    <>
      <Words variant="caption">{[...new Set(lines)].join('\n')}</Words>
      {facts.length > 0 && (
        <Disclosure label={t('operations.firstRecorded')}>
          {facts.map((fact, index) => (
            <FactRow key={index} {...fact} />
          ))}
        </Disclosure>
      )}
    </>
  );
}
