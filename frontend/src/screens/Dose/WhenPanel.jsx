import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import WhenField from '../../components/forms/WhenField';
import Panel from '../../components/layout/Panel';
import NoticeBox from '../../components/status/NoticeBox';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { clashWarnings } from '../Operations/clashWarnings';
import { mergeNotices } from '../Operations/plotNames';

/** The day and start of a plan, and the harvests and other work that they clash with. */
function WhenPanel({ plan, operationsOf }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();

  const clashes = useMemo(() => {
    const warnings = plan.operations.flatMap((operation, index) => {
      const { plot } = plan.plots[index];
      const context = { operations: operationsOf(plot.id), plot, now, t, format };
      return clashWarnings(operation, context).map((warning) => ({ ...warning, plot }));
    });
    return mergeNotices(warnings, plan.sites.length, t);
  }, [plan, operationsOf, now, t, format]);

  return (
    <Panel>
      <WhenField name="plannedFor" label={t('operations.date')} />
      <WhenField name="startTime" mode="time" label={t('operations.field.startTime')} clearable />
      {clashes.map((notice) => (
        <NoticeBox key={notice.message} {...notice} />
      ))}
    </Panel>
  );
}

export default memo(WhenPanel);
