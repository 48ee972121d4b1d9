import { useNavigation } from '@react-navigation/native';
import ActionButton from '../../../components/buttons/ActionButton';
import { useRole } from '../../../hooks/account/useRole';
import { usePlot } from '../../../hooks/plots/usePlot';

/** Swaps a scan's result for a new capture, so that going back still leads to the plot. */
export default function NewScanButton(buttonProps) {
  const navigation = useNavigation();
  const { id: plotId } = usePlot();
  const { canEdit } = useRole();

  if (!canEdit) return null;
  return (
    <ActionButton
      icon="camera-outline"
      onPress={() => navigation.replace('ScanCapture', { plotId })}
      {...buttonProps}
    />
  );
}
