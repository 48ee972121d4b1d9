import { readsTwoWays, readTyped } from '@leafwall/core/units/parseTyped.js';
import { roundRange } from '@leafwall/core/units/roundRange.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useFormField } from '../../hooks/useFormField';
import FieldFrame from '../inputs/FieldFrame';
import InputBox from '../inputs/InputBox';

const SHOWN_FIGURES = 6;
/** A third decimal would turn a tank of 105.669 US gal into 105,669 at the next key press. */
const DECIMALS_BESIDE_THOUSANDS = 2;
const MOST_LIMIT_DECIMALS = 10;

/**
 * A number typed in `unit`, one of which is `unitSize` stored units. The form holds the stored
 * value: null while blank and NaN while unreadable. A field left alone keeps its exact value.
 * With `thousands`, "1.500" is 1500. An `onChange` puts the value in the form itself.
 */
export default function NumberField(props) {
  const {
    name,
    label,
    hint,
    unit,
    unitSize = 1,
    thousands,
    schema,
    onTyped,
    onChange,
    ...inputProps
  } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const withUnit = (figure) => `${figure} ${unit ?? ''}`.trim();
  const read = (typedText) => readTyped(typedText, { size: unitSize, thousands });

  function toText(stored) {
    const shown = Number((stored / unitSize).toPrecision(SHOWN_FIGURES));
    return format.plain(shown, thousands && shown >= 1 ? DECIMALS_BESIDE_THOUSANDS : undefined);
  }

  function rangeText(range) {
    const { min, max } = roundRange(range, unitSize);
    // Digits are grouped only where the field would read them back so.
    const write = thousands ? format.number : format.plain;
    const limitText = (limit) => withUnit(write(limit, MOST_LIMIT_DECIMALS, 0));
    return { min: limitText(min), max: limitText(max) };
  }

  const { value, setValue, touch, error } = useFormField(name, { rangeText, schema });

  // The typed text stands only while it still means the form's value in this unit.
  const [typed, setTyped] = useState(null);
  const stillTyped = typed !== null && Object.is(read(typed), value);
  const storedText = Number.isFinite(value) ? toText(value) : '';
  const text = stillTyped ? typed : storedText;

  function change(newText) {
    setTyped(newText);
    onTyped?.(newText);
    (onChange ?? setValue)(read(newText));
  }

  const reading =
    stillTyped && readsTwoWays(text) && t('forms.readAs', { value: withUnit(storedText) });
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
        {...inputProps}
      />
    </FieldFrame>
  );
}
