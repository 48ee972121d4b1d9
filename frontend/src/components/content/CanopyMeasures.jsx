import { CANOPY_QUANTITIES } from '@leafwall/core/units/quantities.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import MeasureRow from './MeasureRow';

export default function CanopyMeasures({ scan }) {
  const { t } = useTranslation();
  const format = useFormat();
  const toMeasure = (name) => ({
    figure: format.figure(CANOPY_QUANTITIES[name], scan[name]),
    unit: name === 'lai' ? t('terms.estimate') : format.unit(CANOPY_QUANTITIES[name]),
    caption: t(`terms.measure.${name}`),
  });
  return (
    <>
      <MeasureRow measures={['heightM', 'thicknessM', 'volumeM3PerM'].map(toMeasure)} />
      <MeasureRow measures={['lai', 'lwaM2Ha', 'trvM3Ha'].map(toMeasure)} />
    </>
  );
}
