import { useTranslation } from 'react-i18next';
import Words from '../content/Words';
import NumberField from '../forms/NumberField';
import SideBySide from '../layout/SideBySide';

/** The re-entry and pre-harvest intervals of the label at the form's `path`. */
export default function IntervalFields({ path }) {
  const { t } = useTranslation();
  const field = (name) => ({ name: `${path}.${name}`, label: t(`operations.field.${name}`) });
  return (
    <>
      <SideBySide>
        <NumberField {...field('reentryHours')} unit={t('operations.hoursUnit')} />
        <NumberField {...field('preHarvestDays')} unit={t('operations.daysUnit')} />
      </SideBySide>
      <Words variant="caption">{t('operations.intervalsHint')}</Words>
    </>
  );
}
