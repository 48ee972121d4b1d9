import { palette } from '../../constants/colors';
import Icon from '../content/Icon';
import LinkRow from '../content/LinkRow';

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
