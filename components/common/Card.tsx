import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { palette } from '../../styles/palette';
import { AppText } from './AppText';

interface CardProps {
  title?: string;
  hint?: string;
  children?: ReactNode;
}

export function Card({ title, hint, children }: CardProps) {
  return (
    <View style={layout.card}>
      {title && (
        <View>
          <AppText role="heading" variant="name">
            {title}
          </AppText>
          {hint && (
            <AppText variant="detail" colour={palette.muted}>
              {hint}
            </AppText>
          )}
        </View>
      )}
      {children}
    </View>
  );
}
