import type { Eater } from '../../models/records';
import { palette } from '../../styles/palette';
import { initialOf } from '../../utils/text';
import { AppText } from '../common/AppText';
import { RoundBadge } from '../common/RoundBadge';

interface EaterBadgeProps {
  eater: Eater;
}

export function EaterBadge({ eater }: EaterBadgeProps) {
  return (
    <RoundBadge colour={eater.colour}>
      <AppText
        aria-hidden
        variant="name"
        colour={palette.onColour}
        maxFontSizeMultiplier={1.3}
      >
        {initialOf(eater.name)}
      </AppText>
    </RoundBadge>
  );
}
