import { palette } from '../constants/colors';
import Icon from './Icon';
import LinkRow from './LinkRow';

export default function RadioRow({ chosen, ...row }) {
  return (
    <LinkRow
      role="radio"
      aria-checked={chosen}
      trailing={
        <Icon
          name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={chosen ? palette.action : palette.outline}
        />
      }
      {...row}
    />
  );
}
