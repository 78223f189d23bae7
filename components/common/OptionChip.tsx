import { StyleSheet } from 'react-native';
import { layout } from '../../styles/layout';
import { palette } from '../../styles/palette';
import { variants } from '../../styles/variants';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    paddingHorizontal: 8,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.accent, backgroundColor: palette.accent },
});

interface OptionChipProps {
  role: 'radio' | 'checkbox';
  label: string;
  chosen: boolean;
  onPress: () => void;
}

export function OptionChip({ role, label, chosen, onPress }: OptionChipProps) {
  return (
    <Tappable
      role={role}
      aria-checked={chosen}
      style={[layout.target, variants(styles, 'chip', { chosen })]}
      onPress={onPress}
    >
      <AppText variant="label" colour={chosen ? palette.onColour : palette.ink}>
        {label}
      </AppText>
    </Tappable>
  );
}
