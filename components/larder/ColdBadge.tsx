import { StyleSheet, View } from 'react-native';
import { palette, warning } from '../../styles/palette';
import { Icon } from '../common/Icon';
import { RoundBadge } from '../common/RoundBadge';

const styles = StyleSheet.create({
  spoke: {
    position: 'absolute',
    width: 2,
    height: 20,
    borderRadius: 1,
    backgroundColor: palette.accent,
  },
});

interface ColdBadgeProps {
  holdsCold: boolean;
}

export function ColdBadge({ holdsCold }: ColdBadgeProps) {
  if (!holdsCold) {
    return (
      <RoundBadge colour={warning.tint}>
        <Icon name="thermometer" colour={warning.text} />
      </RoundBadge>
    );
  }
  // The icon font has no snowflake.
  return (
    <RoundBadge>
      {['0deg', '60deg', '120deg'].map(rotate => (
        <View
          key={rotate}
          style={[styles.spoke, { transform: [{ rotate }] }]}
        />
      ))}
    </RoundBadge>
  );
}
