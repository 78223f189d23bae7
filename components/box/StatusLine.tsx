import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { statusAtRest, statusWhileHolding } from '../../data/boxStatus';
import type { Gauge } from '../../data/gauges';
import { layout } from '../../styles/layout';
import { danger, palette } from '../../styles/palette';
import { variants } from '../../styles/variants';
import { countOf } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Tappable } from '../common/Tappable';
import { useBoxControls, useHand } from './BoxContext';

const styles = StyleSheet.create({
  line: {
    paddingHorizontal: 12,
    borderRadius: 12,
    backgroundColor: palette.card,
  },
  over: { backgroundColor: danger.text },
  fixLabel: { textAlign: 'center', textDecorationLine: 'underline' },
});

const HEIGHT = 46;
/** Past this many characters, the fix folds onto two lines to make room. */
const LONG_LEAD = 24;

function keepUnitsWithNumbers(text: string): string {
  return text.replace(/(\d) (ml|more)/g, '$1\u00a0$2');
}

interface StatusLineProps {
  gauges: Gauge[];
}

/** One height for every message and the over banner, so nothing shifts. */
export function StatusLine({ gauges }: StatusLineProps) {
  const { putBack, setPortions } = useBoxControls();
  const { held, targetId, spotlight } = useHand(hand => hand);
  const fontScale = Math.max(useWindowDimensions().fontScale, 1);
  const { lead, rest, isOver, fix } = held
    ? statusWhileHolding(gauges, held.helping, targetId, held.by)
    : statusAtRest(gauges, spotlight);
  const colour = isOver ? palette.onColour : palette.ink;
  const fixLabel = fix && `Use ${countOf(fix.portions, 'portion')}`;

  return (
    <View
      testID={isOver ? 'over-banner' : 'status-line'}
      style={[
        layout.row,
        variants(styles, 'line', { over: isOver }),
        { minHeight: HEIGHT * fontScale },
      ]}
    >
      {isOver && <Icon name="alert-triangle" size={18} colour={colour} />}
      <AppText
        variant="detail"
        colour={colour}
        numberOfLines={Math.ceil(2 * fontScale)}
        style={layout.fill}
      >
        <AppText variant="label" colour={colour}>
          {keepUnitsWithNumbers(lead)}
        </AppText>
        {rest && ` · ${keepUnitsWithNumbers(rest)}`}
      </AppText>
      {fix && (
        <Tappable
          aria-label={`${fixLabel} of ${fix.name}`}
          style={[
            layout.target,
            lead.length > LONG_LEAD && { maxWidth: 72 * fontScale },
          ]}
          onPress={() => setPortions(fix)}
        >
          <AppText variant="label" colour={colour} style={styles.fixLabel}>
            {fixLabel}
          </AppText>
        </Tappable>
      )}
      {held?.by === 'tap' && !targetId && (
        <Button tone="link" label="Cancel" onPress={putBack} />
      )}
    </View>
  );
}
