import Feather from '@expo/vector-icons/Feather';
import { palette } from '../../styles/palette';

export type IconName = keyof typeof Feather.glyphMap;

export const iconFontFile = Feather.font;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: string;
}

/** Decoration only: whatever holds it carries the spoken label. */
export function Icon({ name, size = 20, colour = palette.muted }: IconProps) {
  return <Feather aria-hidden name={name} size={size} color={colour} />;
}
