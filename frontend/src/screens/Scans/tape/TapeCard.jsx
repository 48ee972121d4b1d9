import { canopyFromTape } from '@leafwall/core/canopy/plotCanopy.js';
import { useTranslation } from 'react-i18next';
import Words from '../../../components/content/Words';
import Panel from '../../../components/layout/Panel';
import FailureNotice from '../../../components/status/FailureNotice';
import { useRole } from '../../../hooks/account/useRole';
import { useRecordWriter } from '../../../hooks/data/useRecordWriter';
import { useAction } from '../../../hooks/useAction';
import { useConfirm } from '../../../hooks/useConfirm';
import { useFormat } from '../../../hooks/useFormat';

export default function TapeCard({ plot }) {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const writer = useRecordWriter();
  const { canEdit } = useRole();

  const removal = useAction(async () => {
    const sure = await confirm({
      title: t('canopy.tape.removeTitle'),
      message: t('canopy.tape.removeMessage'),
      confirmLabel: t('canopy.tape.remove'),
    });
    if (sure) await writer.update('plots', plot.id, { tape: null });
  });

  return (
    <Panel
      title={t('canopy.tape.measuredOn', { day: format.day(plot.tape.measuredOn) })}
      link={canEdit && { label: t('canopy.tape.remove'), onPress: removal.run }}
    >
      <Words>
        {t('canopy.tape.summary', {
          height: format.measure('length', plot.tape.heightM),
          width: format.measure('length', plot.tape.widthM),
          trv: format.measure('trv', canopyFromTape(plot).trvM3Ha),
        })}
      </Words>
      <FailureNotice failure={removal.failure} />
    </Panel>
  );
}
