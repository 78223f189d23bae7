import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { palette } from '../../styles/palette';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: 4,
  },
  title: { flexDirection: 'row' },
  suffix: { flexShrink: 0 },
});

interface BackHeaderProps {
  title: string;
  /** Follows the title, and stays whole when a long title is cut short. */
  titleSuffix?: string;
  subtitle?: string;
  subtitleSuffix?: string;
  children?: ReactNode;
}

export function BackHeader({
  title,
  titleSuffix,
  subtitle,
  subtitleSuffix,
  children,
}: BackHeaderProps) {
  const navigation = useNavigation();
  const line = (text: string, suffix: string | undefined, isTitle: boolean) => {
    const look = {
      variant: isTitle ? 'heading' : 'caption',
      colour: isTitle ? palette.ink : palette.muted,
      maxFontSizeMultiplier: 1.2,
      numberOfLines: 1,
    } as const;
    return (
      <View
        accessible
        role={isTitle ? 'heading' : undefined}
        style={styles.title}
      >
        <AppText {...look} style={layout.shrink}>
          {text}
        </AppText>
        {suffix && (
          <AppText {...look} style={styles.suffix}>
            {`\u00a0· ${suffix}`}
          </AppText>
        )}
      </View>
    );
  };

  return (
    <View style={styles.header}>
      <IconButton
        icon="arrow-left"
        label="Back"
        colour={palette.ink}
        onPress={() => navigation.goBack()}
      />
      <View style={layout.fill}>
        {line(title, titleSuffix, true)}
        {subtitle && line(subtitle, subtitleSuffix, false)}
      </View>
      {children}
    </View>
  );
}
