import { cutTo, textIn } from '@leafwall/core/imports/labelFields.js';
import { NAME_LENGTH } from '@leafwall/core/records/limits.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../../components/buttons/ActionButton';
import Words from '../../../components/content/Words';
import ChoiceGroup from '../../../components/inputs/ChoiceGroup';
import TickRow from '../../../components/inputs/TickRow';
import SlideUpPanel from '../../../components/layout/SlideUpPanel';

const ROLES = ['name', 'parcelRef', 'variety', 'crop'];
/** These may be made of several columns, joined in the order ticked. */
const JOINED_ROLES = ['name', 'parcelRef'];

/** Which of a file's columns give each of a plot's facts. `picks` lists their indexes by role. */
export default function ColumnPicker({ file, picks, onChange, onClose }) {
  const { t } = useTranslation();
  const [role, setRole] = useState(ROLES[0]);
  const picked = picks[role];

  function exampleOf(columns) {
    const field = file.fields.find(({ details }) => textIn(details, columns));
    return field && textIn(field.details, columns);
  }

  function tick(column, wanted) {
    const others = JOINED_ROLES.includes(role) ? picked.filter((other) => other !== column) : [];
    onChange({ ...picks, [role]: wanted ? [...others, column] : others });
  }

  const example = exampleOf(picked);
  return (
    <SlideUpPanel
      title={t('imports.columns.title')}
      onClose={onClose}
      footer={
        <>
          <Words variant="label" aria-live="polite">
            {example
              ? t('imports.columns.example', { example: cutTo(NAME_LENGTH, example) })
              : t('imports.columns.none')}
          </Words>
          <ActionButton icon="checkmark" label={t('imports.columns.done')} onPress={onClose} />
        </>
      }
    >
      <ChoiceGroup
        label={t('imports.columns.role')}
        hint={t(`imports.columns.hint.${role}`)}
        options={ROLES}
        labelOf={(option) => t(`plots.field.${option}`)}
        value={role}
        onChange={setRole}
      />
      {file.columns.map((name, column) => (
        <TickRow
          key={name}
          title={name}
          subtitle={exampleOf([column])}
          ticked={picked.includes(column)}
          onChange={(wanted) => tick(column, wanted)}
        />
      ))}
    </SlideUpPanel>
  );
}
