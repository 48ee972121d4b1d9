import { mapRefusal } from '@leafwall/core/maps/mapScans.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/buttons/ActionButton';
import Words from '../../components/content/Words';
import FailureNotice from '../../components/status/FailureNotice';
import NoticeBox from '../../components/status/NoticeBox';
import { useRole } from '../../hooks/account/useRole';
import { useSyncState } from '../../hooks/data/useSyncState';
import { usePlot } from '../../hooks/plots/usePlot';
import { useAction } from '../../hooks/useAction';
import { useFailureText } from '../../hooks/useFailureText';
import FormQuestion from '../Scans/FormQuestion';

/** The button that builds a layer's map, and whatever stands in its way. */
export default function MapBuilder({ layer, map, outdated, scans, onBuild, onPrescribe }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plot = usePlot();
  const { canEdit } = useRole();
  const { online } = useSyncState();
  const failureText = useFailureText();
  const isPrescription = layer === 'prescription';
  const recipe = isPrescription
    ? { kind: layer, variable: 'trv' }
    : { kind: 'variability', variable: layer };
  const building = useAction(() => onBuild(recipe));

  const refusal = mapRefusal(recipe, plot, scans);
  const needsForm = refusal?.reason === 'canopy.formNotChosen';
  const scanLink = {
    label: t('maps.scanRow'),
    onPress: () => navigation.navigate('ScanCapture', { plotId: plot.id }),
  };

  return (
    <>
      {!map && <Words>{t(`maps.about.${layer}`)}</Words>}
      {outdated && (
        <NoticeBox
          tone="caution"
          title={t('maps.outdatedTitle')}
          message={t(`maps.outdated.${outdated}`)}
        />
      )}
      {needsForm && <FormQuestion plot={plot} />}
      {refusal && !needsForm && (
        <NoticeBox tone="caution" message={failureText(refusal)} action={canEdit && scanLink} />
      )}
      {!map && !canEdit && <NoticeBox message={t('maps.editorsBuild')} />}
      <FailureNotice failure={building.failure} />
      {canEdit && (
        <ActionButton
          kind={map ? 'plain' : 'solid'}
          icon={map ? 'refresh-outline' : 'layers-outline'}
          label={t(map ? 'maps.buildAgain' : 'maps.build')}
          busy={building.busy}
          disabled={!online || Boolean(refusal)}
          onPress={isPrescription ? onPrescribe : building.run}
        />
      )}
      {!online && (
        <Words variant="caption" centred>
          {t('maps.offline')}
        </Words>
      )}
    </>
  );
}
