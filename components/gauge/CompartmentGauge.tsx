import { memo } from 'react';
import isEqual from 'react-fast-compare';
import { StyleSheet, View } from 'react-native';
import type { FillState } from '../../data/fill';
import type { Gauge } from '../../data/gauges';
import { helpingLabel, spokenGauge } from '../../data/gaugeWords';
import type { Id } from '../../models/records';
import { layout } from '../../styles/layout';
import { fillColours, palette } from '../../styles/palette';
import { variants } from '../../styles/variants';
import { joinParts } from '../../utils/text';
import { CoverButton } from '../common/CoverButton';
import { Icon, type IconName } from '../common/Icon';
import type { Size } from '../formats/gridGeometry';
import { FillBar } from './FillBar';
import { GaugeDishes } from './GaugeDishes';
import {
  GAUGE_BORDER,
  GAUGE_INSET,
  gaugeMetrics,
  sizeToFit,
} from './gaugeMetrics';
import { GaugeText } from './GaugeText';

const styles = StyleSheet.create({
  cell: { position: 'absolute', padding: GAUGE_INSET },
  face: {
    flex: 1,
    borderRadius: 10,
    borderWidth: GAUGE_BORDER,
    borderColor: palette.clear,
  },
  ok: { backgroundColor: fillColours.ok.tint },
  snug: { backgroundColor: fillColours.snug.tint },
  over: { backgroundColor: fillColours.over.tint },
  empty: { backgroundColor: palette.ground },
  outlined: { borderColor: palette.accent },
  line: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  whole: { flexShrink: 0 },
});

const STATE_ICONS: Record<FillState, IconName> = {
  ok: 'check',
  snug: 'minimize-2',
  over: 'alert-triangle',
};

interface CompartmentGaugeProps {
  gauge: Gauge;
  /** What it would read once the dish in hand is put down. */
  forecast: Gauge | null;
  /** Whether the forecast takes over the whole gauge, or is only a hint. */
  isPreviewing: boolean;
  isOutlined: boolean;
  grid: Size;
  onPress: (compartmentId: Id) => void;
}

export const CompartmentGauge = memo(function CompartmentGauge({
  gauge,
  forecast,
  isPreviewing,
  isOutlined,
  grid,
  onPress,
}: CompartmentGaugeProps) {
  const { compartment } = gauge;
  const metrics = gaugeMetrics(compartment, grid);
  const shown = isPreviewing && forecast ? forecast : gauge;
  const hint = isPreviewing ? null : forecast?.fill;
  const { helpings, fill } = shown;
  const previewId = helpings[gauge.helpings.length]?.placementId ?? null;
  const empty = helpings.length === 0;
  const colour = empty ? palette.muted : fillColours[fill.state].text;

  const isNarrow = compartment.gridW === 1;
  const isWide = compartment.gridW > 2;
  const from = shown === gauge || isNarrow ? '' : `${gauge.fill.percent} → `;
  const reading = `${from}${fill.percent}%`;
  const hasStateWord = !isNarrow && (isWide || reading.length <= 4);
  const readingRoom = metrics.innerWidth - (isWide ? 54 : 0);
  const hintText = hint && `→${isNarrow ? '' : ' '}${hint.percent}%`;
  const stateIcon = !empty && (
    <Icon name={STATE_ICONS[fill.state]} size={metrics.title} colour={colour} />
  );
  const title = joinParts([
    isWide ? compartment.name : compartment.shortName,
    isWide && `${compartment.capacityMl} ml`,
    !isNarrow &&
      metrics.dishLines === 0 &&
      joinParts(helpings.map(helpingLabel), ', '),
  ]);
  const spokenForecast =
    forecast &&
    `would be ${forecast.fill.percent} percent, ${forecast.fill.state}`;

  return (
    <View testID="compartment" style={[styles.cell, metrics.frame]}>
      <View
        aria-hidden
        style={[
          variants(styles, 'face', fill.state, { empty, outlined: isOutlined }),
          { paddingHorizontal: metrics.padX, paddingVertical: metrics.padY },
        ]}
      >
        <View style={styles.line}>
          {!(isNarrow && hint) && (
            <GaugeText
              size={metrics.title}
              colour={palette.muted}
              style={layout.fill}
            >
              {title}
            </GaugeText>
          )}
          {hint && hintText ? (
            <GaugeText
              size={sizeToFit(hintText, metrics.innerWidth, metrics.title)}
              lineSize={metrics.title}
              colour={fillColours[hint.state].text}
              style={styles.whole}
            >
              {hintText}
            </GaugeText>
          ) : (
            isNarrow && stateIcon
          )}
        </View>

        <GaugeDishes
          helpings={helpings}
          previewId={previewId}
          metrics={metrics}
        />

        <View style={[styles.line, { marginBottom: metrics.barGap }]}>
          <GaugeText
            testID="reading"
            weight="bold"
            size={sizeToFit(reading, readingRoom, metrics.reading)}
            lineSize={metrics.reading}
            colour={colour}
            style={layout.fill}
          >
            {reading}
          </GaugeText>
          {hasStateWord && stateIcon}
          {hasStateWord && (
            <GaugeText
              size={isWide ? metrics.title : 10}
              colour={colour}
              style={styles.whole}
            >
              {empty ? 'empty' : fill.state}
            </GaugeText>
          )}
        </View>
        <FillBar
          gauge={shown}
          previewId={previewId}
          width={metrics.innerWidth}
          height={metrics.bar}
        />
      </View>
      <CoverButton
        label={joinParts([spokenGauge(gauge), spokenForecast], '; ')}
        onPress={() => onPress(compartment.id)}
      />
    </View>
  );
}, isEqual);
