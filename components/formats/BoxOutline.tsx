import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Shape } from '../../models/records';
import { palette } from '../../styles/palette';

const styles = StyleSheet.create({
  shell: { borderColor: palette.boxRim, backgroundColor: palette.card },
  trim: { ...StyleSheet.absoluteFill, borderColor: palette.boxRim },
  clasps: { top: '36%', bottom: '36%', backgroundColor: palette.boxRim },
});

/** From the outline's edge to the grid. It keeps corners off every compartment. */
export const OUTLINE_INSET = 8;

interface BoxOutlineProps {
  shape: Shape;
  /** 1 for a box at full size. */
  scale?: number;
  children: ReactNode;
}

/** A shape changes only the corners and the trim that stands behind them. */
export function BoxOutline({ shape, scale = 1, children }: BoxOutlineProps) {
  const rim = Math.max(2.5 * scale, 1);
  const reach = Math.max(4 * scale, 2);
  const radius =
    { rectangle: 18, tiered: 22, round: 34, oval: 0 }[shape] * scale;
  const line = { borderWidth: rim * 0.6 };
  const trim = {
    rectangle: null,
    round: [line, { margin: -reach, borderRadius: radius + reach }],
    oval: [styles.clasps, { marginHorizontal: -reach, borderRadius: reach }],
    tiered: [
      line,
      { top: '50%' as const, bottom: -1.25 * reach, borderRadius: radius },
    ],
  }[shape];

  return (
    <View>
      {trim && <View style={[styles.trim, trim]} />}
      <View
        style={[
          styles.shell,
          {
            borderWidth: rim,
            padding: OUTLINE_INSET * scale - rim,
            borderRadius: shape === 'oval' ? '13%' : radius,
          },
        ]}
      >
        {children}
      </View>
    </View>
  );
}
