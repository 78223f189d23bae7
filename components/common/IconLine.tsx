import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 5 },
});

interface IconLineProps {
  icon: IconName;
  text: string;
  colour: string;
  variant?: 'caption' | 'badge' | 'detail';
}

/** A small fact or warning: an icon and its words. */
export function IconLine({
  icon,
  text,
  colour,
  variant = 'caption',
}: IconLineProps) {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={variant === 'detail' ? 15 : 12} colour={colour} />
      <AppText variant={variant} colour={colour} style={layout.shrink}>
        {text}
      </AppText>
    </View>
  );
}
