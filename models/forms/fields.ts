import { string } from 'yup';
import { roundTo } from '../../utils/numbers';
import { parseQuantity, type ParsedQuantity } from '../../utils/parseQuantity';
import { codePointCount, tidy } from '../../utils/text';
import type { Range } from '../limits';
import type { Unit } from '../records';

type FieldUnit = Unit | 'min' | 'days' | 'h';

/** How people write each unit after a number, as in "150ml" or "2 days". */
const UNIT_SUFFIX: Record<FieldUnit, RegExp> = {
  g: /(g|grams?)$/i,
  kg: /kg$/i,
  ml: /ml$/i,
  l: /l$/i,
  pcs: /(pcs?|pieces?)$/i,
  tbsp: /tbsp$/i,
  tsp: /tsp$/i,
  min: /(mins?|minutes?)$/i,
  days: /(d|days?)$/i,
  h: /(h|hrs?|hours?)$/i,
};

export interface NumberRule extends Range {
  unit?: FieldUnit;
}

function parseField(text: string, rule: NumberRule): ParsedQuantity {
  const { min, max, decimals, unit } = rule;
  const parsed = parseQuantity(
    unit ? text.trim().replace(UNIT_SUFFIX[unit], '') : text,
  );
  if ('error' in parsed) return parsed;
  if (parsed.value < min || parsed.value > max) {
    return { error: `Use ${min} to ${max}${unit ? ` ${unit}` : ''}` };
  }
  if (roundTo(parsed.value, decimals) === parsed.value) return parsed;
  return {
    error: decimals ? `Use at most ${decimals} decimals` : 'Use a whole number',
  };
}

/** The value of a field that has passed `numberField`. */
export function readNumber(text: string, rule: NumberRule): number {
  const parsed = parseField(text, rule);
  if ('error' in parsed) throw new Error(parsed.error);
  return parsed.value;
}

export function numberField(rule: NumberRule) {
  return string().test((text = '', { createError }) => {
    const parsed = parseField(text, rule);
    return 'value' in parsed || createError({ message: () => parsed.error });
  });
}

export function optionalText(maxLength: number) {
  return string().test((text = '', { createError }) => {
    const length = codePointCount(tidy(text));
    const message = `Use at most ${maxLength} characters (this has ${length})`;
    return length <= maxLength || createError({ message });
  });
}

export function isBlank(text = ''): boolean {
  return tidy(text) === '';
}

export function nameField(maxLength: number) {
  return optionalText(maxLength).test(
    'required',
    'Type a name',
    text => !isBlank(text),
  );
}
