import { useFormikContext } from 'formik';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import LinkRow from '../../components/content/LinkRow';
import Words from '../../components/content/Words';
import MeasureField from '../../components/forms/MeasureField';
import Panel from '../../components/layout/Panel';
import NoticeBox from '../../components/status/NoticeBox';
import { useFormat } from '../../hooks/useFormat';
import { sprayerText } from '../Operations/sprayerText';
import { measureRange, problemText } from './planText';
import SprayerChoice from './SprayerChoice';

const WATER_LIMITS = ['min', 'max', 'labelMin', 'labelMax'];

/** The sprayer and the water. A sprayer that is remembered takes one line until it is tapped. */
function SprayerPanel({ plan, sprayers }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { sprayerType, tankL, waterLHa } = useFormikContext().values;
  const noWater = plan.problems.find(({ fault }) => fault === 'noWater');
  const [open, setOpen] = useState(!sprayerType || !tankL);
  if (noWater && !open) setOpen(true);

  return (
    <Panel>
      {open ? (
        <>
          <SprayerChoice sprayers={sprayers} />
          <MeasureField
            name="waterLHa"
            quantity="waterRate"
            label={t('dose.ownWater')}
            hint={t('dose.ownWaterHint')}
          />
        </>
      ) : (
        <LinkRow
          icon="water-outline"
          title={`${sprayerText(plan.sprayer, t)} · ${format.measure('water', tankL)}`}
          subtitle={
            waterLHa
              ? t('dose.waterSet', { water: format.measure('waterRate', waterLHa) })
              : t('dose.waterFromCanopy')
          }
          onPress={() => setOpen(true)}
        />
      )}
      {noWater && <NoticeBox tone="caution" message={problemText(t, noWater)} />}
      {WATER_LIMITS.map((limit) => {
        const held = plan.plots.filter(({ waterSetBy }) => waterSetBy === limit);
        const water = measureRange(
          format,
          'waterRate',
          held.map((plot) => plot.waterLHa),
        );
        return (
          held.length > 0 && <Words key={limit}>{t(`dose.clamped.${limit}`, { water })}</Words>
        );
      })}
    </Panel>
  );
}

export default memo(SprayerPanel);
