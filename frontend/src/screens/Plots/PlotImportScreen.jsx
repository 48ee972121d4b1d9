import { IMPORT_LIMITS } from '@leafwall/core/imports/importLimits.js';
import { useTranslation } from 'react-i18next';
import Words from '../../components/content/Words';
import ScrollPage from '../../components/layout/ScrollPage';
import BlankState from '../../components/status/BlankState';
import BusyState from '../../components/status/BusyState';
import FailureNotice from '../../components/status/FailureNotice';
import NoticeBox from '../../components/status/NoticeBox';
import { useRecords } from '../../hooks/data/useRecords';
import { useSyncState } from '../../hooks/data/useSyncState';
import { useBoundaryImport } from '../../hooks/plots/useBoundaryImport';
import { useLastImport } from '../../hooks/plots/useLastImport';
import { useFormat } from '../../hooks/useFormat';
import FieldChooser from './import/FieldChooser';
import LastImport from './import/LastImport';

export default function PlotImportScreen({ navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { online } = useSyncState();
  const { records: plots, loading } = useRecords('plots');
  const { file, reading, failure, choose, close } = useBoundaryImport();
  const lastImport = useLastImport();

  // Until the plots are known, a field that is already one of them would pass for new.
  if (reading || (file && loading)) return <BusyState message={t('imports.reading')} />;
  if (file) {
    return (
      <FieldChooser
        file={file}
        plots={plots}
        onAdd={(newPlots) => lastImport.add(file, newPlots)}
        onChooseAnother={choose}
        onDone={close}
      />
    );
  }
  return (
    <ScrollPage>
      <FailureNotice failure={failure} />
      {!online && <NoticeBox tone="caution" message={t('imports.offline')} />}
      <LastImport lastImport={lastImport} onShowPlots={() => navigation.popToTop()} />
      <BlankState
        icon="download-outline"
        title={t('imports.introTitle')}
        message={t('imports.intro')}
        action={{
          icon: 'folder-open-outline',
          label: t('imports.choose'),
          disabled: !online,
          onPress: choose,
        }}
      >
        <Words variant="caption" centred>
          {t('imports.limits', {
            megabytes: IMPORT_LIMITS.fileMb,
            fields: format.number(IMPORT_LIMITS.fields),
          })}
        </Words>
      </BlankState>
    </ScrollPage>
  );
}
