import { useWindowDimensions } from 'react-native';
import { COLUMN_WIDTH, MARGIN } from '../../styles/layout';

/** The width between the page's margins, known before anything is laid out. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * MARGIN;
}
