import { StyleSheet } from 'react-native';
import { layout, MARGIN } from '../../styles/layout';
import { palette } from '../../styles/palette';
import { IconButton } from './IconButton';

const styles = StyleSheet.create({
  fab: {
    position: 'absolute',
    right: MARGIN,
    bottom: MARGIN,
    width: 56,
    height: 56,
    borderRadius: 28,
    backgroundColor: palette.accent,
  },
});

interface FabProps {
  label: string;
  onPress: () => void;
}

export function Fab({ label, onPress }: FabProps) {
  return (
    <IconButton
      icon="plus"
      size={26}
      colour={palette.onColour}
      label={label}
      style={[styles.fab, layout.lifted]}
      onPress={onPress}
    />
  );
}
