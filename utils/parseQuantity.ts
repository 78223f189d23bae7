export type ParsedQuantity = { value: number } | { error: string };

const DECIMAL = /^(\d*)(?:[.,](\d*))?$/;
const FRACTION = /^(?:(\d+) )?(\d+) ?\/ ?(\d+)$/;
const MAYBE_THOUSANDS = /^([1-9]\d{0,2})(?:,(\d{3})|\.(\d\d0))$/;
const GROUPED_DIGITS = /^\d{1,3}([ ,.'’]\d{3})+([.,]\d+)?$/;

/** Not plain NFKC, which would turn 1½ into 11/2 and 2² into 22. */
function toAscii(text: string): string {
  return text
    .replace(/[¼-¾⅐-⅞]/g, fraction => ` ${fraction.normalize('NFKC')}`)
    .replace(/[\uff01-\uff5e]/g, fullWidth => fullWidth.normalize('NFKC'))
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, arabicDigit =>
      String(arabicDigit.charCodeAt(0) % 16),
    )
    .replace(/[\u066b。]/g, '.')
    .replace(/⁄/g, '/')
    .replace(/\s+/g, ' ')
    .trim();
}

function readFraction(whole: number, top: number, bottom: number) {
  if (bottom === 0) return { error: 'A fraction cannot divide by zero' };
  // Cut, not rounded, so that three lots of 2/3 never buy a third piece.
  const thousandths = whole * 1000 + Math.floor((top * 1000) / bottom);
  return thousandths === 0 && top > 0
    ? { error: 'The smallest amount is 0.001' }
    : { value: thousandths / 1000 };
}

/** Reads a number as people type it, to three decimals, or says why not. */
export function parseQuantity(text: string): ParsedQuantity {
  const typed = toAscii(text);
  if (typed === '') return { error: 'Type a number' };

  const thousands = MAYBE_THOUSANDS.exec(typed);
  if (thousands) {
    const [, whole, afterComma, afterPoint] = thousands;
    const group = afterComma ?? afterPoint;
    return {
      error: `${typed} could be thousands or decimals. Type ${whole}${group} or ${Number(`${whole}.${group}`)}`,
    };
  }

  const fraction = FRACTION.exec(typed);
  if (fraction) {
    const [, whole = '0', top, bottom] = fraction;
    return readFraction(Number(whole), Number(top), Number(bottom));
  }

  const [, whole = '', decimals = ''] = DECIMAL.exec(typed) ?? [];
  if (whole || decimals) {
    return /[1-9]/.test(decimals.slice(3))
      ? { error: 'Use at most 3 decimals' }
      : { value: Number(`0${whole}.${decimals}`) };
  }

  if (GROUPED_DIGITS.test(typed)) {
    return { error: 'Leave out the thousands separator' };
  }
  if (/^[-−]/.test(typed)) return { error: 'It cannot be negative' };
  return { error: 'Type just one number, like 2, 1.5 or 1/2' };
}
