import { endsNextDay } from '@leafwall/core/spraying/intervals.js';
import { addDays, dayOf } from '@leafwall/core/time/days.js';
import { clockTimeOf } from '@leafwall/core/time/hours.js';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import TextLink from '../../../components/buttons/TextLink';
import WhenField from '../../../components/forms/WhenField';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';

const MORNING = '08:00';

/** The day and, for a spray, its times. `plan` is the operation that is being marked done. */
export default function WhenFields({ plan, timeZone }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { values, errors, setValues } = useFormikContext();
  const today = dayOf(now, timeZone);
  const isDone = values.status === 'done';
  const time = (name) => ({
    name,
    label: t(`operations.field.${name}`),
    mode: 'time',
    clearable: true,
  });

  function endHint() {
    if (endsNextDay(values))
      return t('operations.endsOn', { day: format.day(addDays(values.day, 1), 'withWeekday') });
    return isDone && !values.endTime ? t('operations.endTimeHint') : undefined;
  }

  return (
    <>
      <WhenField
        name="day"
        label={isDone ? t('operations.doneOn') : t('operations.date')}
        latest={isDone ? today : undefined}
      />
      {plan?.plannedFor < values.day && (
        <TextLink
          label={t('operations.asPlanned', { day: format.day(plan.plannedFor, 'withWeekday') })}
          onPress={() =>
            setValues({
              ...values,
              day: plan.plannedFor,
              startTime: plan.startTime,
              endTime: plan.endTime,
            })
          }
        />
      )}
      {Boolean(values.type === 'spray' || errors.startTime || errors.endTime) && (
        <>
          <WhenField
            {...time('startTime')}
            opensAt={MORNING}
            hint={
              plan?.startTime && !values.startTime
                ? t('operations.plannedStart', { time: format.timeOfDay(plan.startTime) })
                : undefined
            }
          />
          <WhenField
            {...time('endTime')}
            opensAt={
              isDone && values.day === today
                ? clockTimeOf(now, timeZone)
                : (values.startTime ?? MORNING)
            }
            hint={endHint()}
          />
        </>
      )}
    </>
  );
}
