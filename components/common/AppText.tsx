import { StyleSheet, Text, type TextProps } from 'react-native';
import { palette } from '../../styles/palette';
import { textStyles } from '../../styles/typography';

const styles = StyleSheet.create({
  // A right-to-left name would otherwise jump to the far side of its row.
  text: { textAlign: 'left' },
});

interface AppTextProps extends TextProps {
  variant?: keyof typeof textStyles;
  colour?: string;
}

export function AppText({
  variant = 'body',
  colour = palette.ink,
  style,
  ...props
}: AppTextProps) {
  return (
    <Text
      {...props}
      style={[styles.text, textStyles[variant], { color: colour }, style]}
    />
  );
}
