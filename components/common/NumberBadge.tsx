import { palette } from '../../styles/palette';
import { AppText } from './AppText';
import { RoundBadge } from './RoundBadge';

interface NumberBadgeProps {
  number: number;
}

export function NumberBadge({ number }: NumberBadgeProps) {
  return (
    <RoundBadge size={28}>
      <AppText
        variant="label"
        colour={palette.accentText}
        maxFontSizeMultiplier={1.2}
      >
        {number}
      </AppText>
    </RoundBadge>
  );
}
