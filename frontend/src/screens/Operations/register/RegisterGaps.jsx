import { useTranslation } from 'react-i18next';
import NoticeBox from '../../../components/status/NoticeBox';
import { useWorkByPlot } from '../../../hooks/spraying/useWorkByPlot';
import { plotNames } from '../plotNames';

/** What an inspector would miss in these sprays. `onNarrow` lists only the `incomplete` ones. */
export default function RegisterGaps({ sprays, incomplete, narrowed, onNarrow }) {
  const { t } = useTranslation();
  const { plotOf } = useWorkByPlot();
  const plots = new Set(sprays.filter((spray) => !spray.plotWhenDone?.parcelRef).map(plotOf));
  const withoutParcel = [...plots].filter((plot) => plot && !plot.parcelRef);

  return (
    <>
      {incomplete.length > 0 && (
        <NoticeBox
          tone="caution"
          message={t('register.incomplete', { count: incomplete.length })}
          action={{
            label: narrowed ? t('register.showAll') : t('register.showIncomplete'),
            onPress: () => onNarrow(!narrowed),
          }}
        />
      )}
      {withoutParcel.length > 0 && (
        <NoticeBox
          tone="caution"
          message={t('register.noParcel', { plots: plotNames(withoutParcel, t) })}
        />
      )}
    </>
  );
}
