/** On a phone, an active gesture already stops scrolls and presses. */
export function claimPointer(): void {}
