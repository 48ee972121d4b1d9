import { Refusal } from '@leafwall/core/records/Refusal.js';
import { tankSheet, tankSheetText } from '@leafwall/core/wording/tankSheet.js';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/buttons/ActionButton';
import Words from '../../components/content/Words';
import AnswerPage from '../../components/layout/AnswerPage';
import Disclosure from '../../components/layout/Disclosure';
import FirstFew from '../../components/layout/FirstFew';
import Panel from '../../components/layout/Panel';
import SideBySide from '../../components/layout/SideBySide';
import SheetSection from '../../components/products/SheetSection';
import BlankState from '../../components/status/BlankState';
import BusyState from '../../components/status/BusyState';
import FailureNotice from '../../components/status/FailureNotice';
import NoticeBox from '../../components/status/NoticeBox';
import { useExport } from '../../hooks/exports/useExport';
import { useTankSheet } from '../../hooks/spraying/useTankSheet';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import JugTestButton from './JugTestButton';
import TankCard from './TankCard';

const MIXES_AT_A_TIME = 10;

const isUnsent = ({ unsent, savedSprayer, plot }) => unsent || savedSprayer?.unsent || plot.unsent;

export default function TankSheetScreen({ route: { params } }) {
  const { t } = useTranslation();
  const { loading, sprays, leftOut } = useTankSheet(params);

  if (sprays.length > 0) return <Sheet sprays={sprays} leftOut={leftOut} />;
  if (loading) return <BusyState message={t('tankSheet.loading')} />;
  return (
    <BlankState
      icon="beaker-outline"
      title={t('tankSheet.noneTitle')}
      message={leftOut.length > 0 ? t('tankSheet.refusal.incomplete') : t('tankSheet.gone')}
    />
  );
}

function Sheet({ sprays, leftOut }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { dialogs } = useServices();
  const shareFile = useExport('exportTankSheet');
  const sheet = tankSheet(sprays, { t, format });

  const asText = useAction(() => dialogs.shareText(tankSheetText(sheet)));
  const asPdf = useAction(() => {
    // The server would print the amounts from before the change.
    if (sprays.some(isUnsent)) throw new Refusal('tankSheet.notSentYet');
    return shareFile({ operationIds: sprays.map(({ id }) => id) });
  });

  const footer = (
    <>
      <FailureNotice failure={asText.failure ?? asPdf.failure} />
      <SideBySide>
        <ActionButton
          icon="chatbubble-outline"
          label={t('tankSheet.asText')}
          onPress={asText.run}
        />
        <ActionButton
          kind="tinted"
          icon="document-outline"
          label={t('tankSheet.asPdf')}
          busy={asPdf.busy}
          onPress={asPdf.run}
        />
      </SideBySide>
    </>
  );
  const missing = leftOut.map(({ plot }) => plot.name).join(', ');

  return (
    <AnswerPage footer={footer}>
      {missing !== '' && (
        <NoticeBox tone="caution" message={t('tankSheet.leftOut', { plots: missing })} />
      )}
      <FirstFew items={sheet.mixes} step={MIXES_AT_A_TIME}>
        {({ title, tanks, details, sprays: ofMix }) => (
          <Fragment key={title}>
            <Words variant="title" role="heading">
              {title ?? sheet.title}
            </Words>
            {tanks.map((tank) => (
              <TankCard key={tank.heading} {...tank} />
            ))}
            <Panel>
              <Disclosure label={t('tankSheet.details')}>
                {details.map((section) => (
                  <SheetSection key={section.heading} {...section} />
                ))}
                <JugTestButton sprays={ofMix} />
              </Disclosure>
            </Panel>
          </Fragment>
        )}
      </FirstFew>
      <Words variant="caption">{sheet.method}</Words>
    </AnswerPage>
  );
}
