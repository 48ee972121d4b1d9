import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useConfirmDiscard } from '../../hooks/useConfirm';

/** Asks before the back arrow, a swipe or Android's back button leaves a changed form. */
export default function LeaveGuard({ message, onDiscard }) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const { dirty, isSubmitting } = useFormikContext();

  usePreventRemove(dirty && !isSubmitting, async ({ data }) => {
    if (!(await confirmDiscard(message))) return;
    await onDiscard?.();
    navigation.dispatch(data.action);
  });
  return null;
}
