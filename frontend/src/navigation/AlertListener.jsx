import { useAlertDelivery } from '../hooks/alerts/useAlertDelivery';
import { useAlertTaps } from '../hooks/alerts/useAlertTaps';
import { useDailyRiskRefresh } from '../hooks/weather/useDailyRiskRefresh';

/** Draws nothing. It is mounted for as long as someone is signed in. */
export default function AlertListener({ navigation }) {
  const { refreshing } = useDailyRiskRefresh();
  useAlertDelivery({ moreToCome: refreshing });
  useAlertTaps(navigation);
  return null;
}
