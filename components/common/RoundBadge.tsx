import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../styles/palette';

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: 999 },
});

interface RoundBadgeProps {
  size?: number;
  colour?: string;
  children: ReactNode;
}

export function RoundBadge({
  size = 40,
  colour = palette.accentTint,
  children,
}: RoundBadgeProps) {
  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, backgroundColor: colour },
      ]}
    >
      {children}
    </View>
  );
}
