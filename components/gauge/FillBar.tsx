import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { SNUG_FROM_PERCENT } from '../../data/fill';
import type { Gauge } from '../../data/gauges';
import type { Id } from '../../models/records';
import { SETTLE_MS } from '../../styles/layout';
import { fillColours, palette } from '../../styles/palette';
import { variants } from '../../styles/variants';

const styles = StyleSheet.create({
  track: {
    overflow: 'hidden',
    borderRadius: 4,
    backgroundColor: palette.track,
  },
  segment: StyleSheet.absoluteFill,
  divided: { borderRightWidth: 1.5, borderRightColor: palette.card },
  ok: { backgroundColor: fillColours.ok.bar },
  snug: { backgroundColor: fillColours.snug.bar },
  over: { backgroundColor: fillColours.over.bar },
  mark: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: `${SNUG_FROM_PERCENT}%`,
    width: 1.5,
    backgroundColor: palette.mark,
  },
});

const SMALLEST_SEGMENT = 3;

interface FillBarProps {
  gauge: Gauge;
  /** The helping that is only a preview. It is always the last. */
  previewId: Id | null;
  width: number;
  height: number;
}

/**
 * Each segment is as wide as the bar and slides in from the left, behind the
 * one before. Only transforms change, so a moving bar needs no layout.
 */
export function FillBar({ gauge, previewId, width, height }: FillBarProps) {
  const { state, segmentEnds } = gauge.fill;
  const duration = useReducedMotion() ? 0 : SETTLE_MS;
  const endingAt = (end: number) =>
    ({
      transform: [
        {
          translateX: (end && Math.max(end * width, SMALLEST_SEGMENT)) - width,
        },
      ],
      transitionProperty: 'transform',
      transitionDuration: duration,
      transitionTimingFunction: 'ease-out',
    }) as const;

  const solid = gauge.helpings
    .map(({ placementId }, index) => ({
      placementId,
      end: segmentEnds[index] ?? 0,
      divided: index < segmentEnds.length - 1,
    }))
    .filter(segment => segment.placementId !== previewId);

  return (
    <View style={[styles.track, { width, height }]}>
      {/* Waits hidden behind the last segment, so a preview grows out of it. */}
      <Animated.View
        style={[
          styles.segment,
          { backgroundColor: fillColours[state].pale },
          endingAt(segmentEnds.at(-1) ?? 0),
        ]}
      />
      {solid.reverse().map(({ placementId, end, divided }) => (
        <Animated.View
          key={placementId}
          testID="segment"
          style={[
            variants(styles, 'segment', state, { divided }),
            endingAt(end),
          ]}
        />
      ))}
      <View style={styles.mark} />
    </View>
  );
}
