import Ionicons from '@expo/vector-icons/Ionicons';
import { palette } from '../../constants/colors';

/** Decoration only: the control or text beside it carries the meaning. */
export default function Icon({ name, size = 20, color = palette.leaf }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
