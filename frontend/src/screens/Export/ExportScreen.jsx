import { exportRequestSchema } from '@leafwall/core/records/schemas/exportRequest.js';
import { useTranslation } from 'react-i18next';
import Form from '../../components/forms/Form';
import BlankState from '../../components/status/BlankState';
import BusyState from '../../components/status/BusyState';
import FailureState from '../../components/status/FailureState';
import { useExport } from '../../hooks/exports/useExport';
import { useExportableRecords } from '../../hooks/exports/useExportableRecords';
import { usePlot } from '../../hooks/plots/usePlot';
import { useFormat } from '../../hooks/useFormat';
import { EVERY_TABLE, formatChoice, offeredContents, usesDecimalComma } from './exportContents';
import ExportForm from './ExportForm';

const formSchema = exportRequestSchema.omit(['language', 'units']);

export default function ExportScreen({ route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const plot = usePlot();
  const shareExport = useExport();
  const { records, loading, failure, retry } = useExportableRecords();

  if (failure) return <FailureState failure={failure} onRetry={retry} />;
  if (loading) return <BusyState message={t('exports.loading')} />;
  if (records.plots.length === 0) {
    return (
      <BlankState
        icon="share-outline"
        title={t('exports.emptyTitle')}
        message={t('exports.empty')}
      />
    );
  }

  function submit(choices) {
    const included = offeredContents(choices, records).filter((offer) => offer.included);
    return shareExport({ ...choices, contents: included.map((offer) => offer.content) });
  }

  const initialValues = {
    ...(route.params?.everything ? EVERY_TABLE : formatChoice(plot ? 'pdf' : 'csv', plot?.id)),
    plotId: plot?.id ?? null,
    from: null,
    to: null,
    decimalComma: usesDecimalComma(format),
  };
  return (
    <Form schema={formSchema} initialValues={initialValues} onSubmit={submit}>
      <ExportForm records={records} />
    </Form>
  );
}
