import { Text } from 'react-native';
import { typeScale } from '../../constants/metrics';

// Text follows the system size. The largest faces grow less, so that a figure stays on one line.
const MOST_GROWTH = { banner: 1.2, figure: 1.3, title: 1.5 };
// `pinned` text cannot scroll away, so it has to leave room for what it sits on or above.
const MOST_PINNED_GROWTH = 1.3;

export default function Words({ variant = 'body', color, centred, pinned, style, ...textProps }) {
  return (
    <Text
      maxFontSizeMultiplier={pinned ? MOST_PINNED_GROWTH : (MOST_GROWTH[variant] ?? 2)}
      style={[typeScale[variant], color && { color }, centred && { textAlign: 'center' }, style]}
      {...textProps}
    />
  );
}
