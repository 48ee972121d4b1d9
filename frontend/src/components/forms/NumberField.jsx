import { parseTyped, readsTwoWays, toStoredUnits } from '@leafwall/core/units/parseTyped.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useFormField } from '../../hooks/useFormField';
import FieldFrame from '../inputs/FieldFrame';
import InputBox from '../inputs/InputBox';

const SHOWN_FIGURES = 6;
/** A third decimal would turn a tank of 105.669 US gal into 105,669 at the next key press. */
const DECIMALS_BESIDE_THOUSANDS = 2;

/**
 * A number typed in `unit`, one of which is `unitSize` stored units. The form holds the stored
 * value: null while blank and NaN while unreadable. A field left alone keeps its exact value.
 */
export default function NumberField({ name, label, hint, unit, unitSize = 1, thousands, ...rest }) {
  const { t } = useTranslation();
  const format = useFormat();
  const decimals = thousands ? DECIMALS_BESIDE_THOUSANDS : undefined;
  const toText = (stored) =>
    format.plain(Number((stored / unitSize).toPrecision(SHOWN_FIGURES)), decimals);
  const withUnit = (stored) => `${toText(stored)} ${unit ?? ''}`.trim();
  const { value, setValue, touch, error } = useFormField(name, withUnit);

  function read(typedText) {
    const number = parseTyped(typedText, { thousands });
    return number === null ? null : toStoredUnits(number, unitSize);
  }

  // The typed text stands only while it still means the form's value in this unit.
  const [typed, setTyped] = useState(null);
  const stillTyped = typed !== null && Object.is(read(typed), value);
  const storedText = Number.isFinite(value) ? toText(value) : '';
  const text = stillTyped ? typed : storedText;

  function change(newText) {
    setTyped(newText);
    setValue(read(newText));
  }

  const reading = stillTyped && readsTwoWays(text) && t('forms.readAs', { value: withUnit(value) });
  return (
    <FieldFrame label={label} hint={reading || hint} error={error}>
      <InputBox
        label={label}
        unit={unit}
        value={text}
        invalid={Boolean(error)}
        inputMode="decimal"
        onChangeText={change}
        onBlur={touch}
        {...rest}
      />
    </FieldFrame>
  );
}
