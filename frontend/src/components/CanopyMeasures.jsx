import { CANOPY_QUANTITIES } from '@leafwall/core/units/quantities.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../hooks/useFormat';
import MeasureRow from './MeasureRow';

/** One row of a measured scan's figures, such as `names={['lai', 'lwaM2Ha', 'trvM3Ha']}`. */
export default function CanopyMeasures({ scan, names }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <MeasureRow
      measures={names.map((name) => ({
        figure: format.figure(CANOPY_QUANTITIES[name], scan[name]),
        unit: name === 'lai' ? t('terms.estimate') : format.unit(CANOPY_QUANTITIES[name]),
        caption: t(`terms.measure.${name}`),
      }))}
    />
  );
}
