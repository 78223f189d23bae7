import { StyleSheet, View } from 'react-native';
import type { Compartment, Shape } from '../../models/records';
import { palette } from '../../styles/palette';
import { BoxOutline } from './BoxOutline';
import { frameOf } from './gridGeometry';

const GRID_SIZE = { width: 48, height: 30 };

const styles = StyleSheet.create({
  compartment: {
    position: 'absolute',
    borderRadius: 2,
    backgroundColor: palette.accent,
    opacity: 0.45,
  },
});

interface FormatThumbnailProps {
  shape: Shape;
  compartments: Compartment[];
}

export function FormatThumbnail({ shape, compartments }: FormatThumbnailProps) {
  return (
    <BoxOutline shape={shape} scale={0.35}>
      <View style={GRID_SIZE}>
        {compartments.map(compartment => (
          <View
            key={compartment.id}
            style={[styles.compartment, frameOf(compartment, GRID_SIZE, 0.75)]}
          />
        ))}
      </View>
    </BoxOutline>
  );
}
