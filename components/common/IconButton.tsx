import { layout } from '../../styles/layout';
import { palette } from '../../styles/palette';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface IconButtonProps extends TappableProps {
  icon: IconName;
  label: string;
  size?: number;
  colour?: string;
}

export function IconButton({
  icon,
  label,
  size = 22,
  colour = palette.accent,
  style,
  ...props
}: IconButtonProps) {
  return (
    <Tappable {...props} aria-label={label} style={[layout.target, style]}>
      <Icon name={icon} size={size} colour={colour} />
    </Tappable>
  );
}
