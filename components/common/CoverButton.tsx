import { Pressable, StyleSheet } from 'react-native';
import { palette } from '../../styles/palette';

const styles = StyleSheet.create({
  cover: { ...StyleSheet.absoluteFill, borderRadius: 12 },
  pressed: { backgroundColor: palette.track },
});

interface CoverButtonProps {
  label: string;
  onPress: () => void;
}

/** Lies over a picture, such as a gauge, and says in words what it shows. */
export function CoverButton({ label, onPress }: CoverButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [styles.cover, pressed && styles.pressed]}
      onPress={onPress}
    />
  );
}
