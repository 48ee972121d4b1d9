import { useAlertDelivery } from '../../hooks/useAlertDelivery';
import { useAlertTaps } from '../../hooks/useAlertTaps';
import { useDailyRiskRefresh } from '../../hooks/useDailyRiskRefresh';

/** Draws nothing. It is mounted for as long as someone is signed in. */
export default function AlertListener({ navigation }) {
  useDailyRiskRefresh();
  useAlertDelivery();
  useAlertTaps(navigation);
  return null;
}
