/** Code points of zero in the Arabic, Indic and full-width digit sets. */
const ZERO_CODE_POINTS = [
  0x0660, 0x06f0, 0x0966, 0x09e6, 0x0a66, 0x0ae6, 0x0b66, 0x0be6, 0x0c66, 0x0ce6, 0x0d66, 0xff10,
];

/** Plain digits, or Indian or international groups. "1,5" could be a decimal, so it fails. */
const WHOLE_NUMBER = /^(\d+|[1-9]\d{0,2}([,\s'’]\d{2,3})*[,\s'’]\d{3})$/;

export function toAsciiDigits(text: string): string {
  return text.replace(/[^ -~]/g, (character) => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
    return zero === undefined ? character : String(codePoint - zero);
  });
}

/** Returns the non-negative integer that `text` spells, or null. */
export function parseWholeNumber(text: string): number | null {
  const normalized = toAsciiDigits(text.trim());
  return WHOLE_NUMBER.test(normalized) ? Number(normalized.replace(/\D/g, "")) : null;
}
