import { View } from 'react-native';
import type { Helping } from '../../data/gauges';
import { helpingLabel } from '../../data/gaugeWords';
import type { Id } from '../../models/records';
import { layout } from '../../styles/layout';
import { palette } from '../../styles/palette';
import { listedHelpings, type GaugeMetrics } from './gaugeMetrics';
import { GaugeText } from './GaugeText';

interface GaugeDishesProps {
  helpings: Helping[];
  /** The dish that is only a preview. */
  arrivingId?: Id;
  metrics: GaugeMetrics;
}

export function GaugeDishes({
  helpings,
  arrivingId,
  metrics,
}: GaugeDishesProps) {
  const { listed, unlisted, hasMoreLine } = listedHelpings(
    helpings,
    metrics.dishLines,
  );
  const line = { size: metrics.dish, weight: 'regular' } as const;
  return (
    <View style={layout.fill}>
      {hasMoreLine && (
        <GaugeText
          {...line}
          colour={palette.muted}
        >{`${unlisted} others`}</GaugeText>
      )}
      {listed.map(helping => {
        const isArriving = helping.placementId === arrivingId;
        return (
          <GaugeText
            key={helping.placementId}
            {...line}
            colour={isArriving ? palette.muted : palette.ink}
          >
            {`${isArriving ? '+ ' : ''}${helpingLabel(helping)}`}
          </GaugeText>
        );
      })}
    </View>
  );
}
