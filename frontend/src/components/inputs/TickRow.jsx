import { palette } from '../../constants/colors';
import Icon from '../content/Icon';
import LinkRow from '../content/LinkRow';

export default function TickRow({ ticked, onChange, ...row }) {
  return (
    <LinkRow
      role="checkbox"
      aria-checked={ticked}
      onPress={() => onChange(!ticked)}
      trailing={
        <Icon
          name={ticked ? 'checkbox' : 'square-outline'}
          size={24}
          color={ticked ? palette.action : palette.outline}
        />
      }
      {...row}
    />
  );
}
