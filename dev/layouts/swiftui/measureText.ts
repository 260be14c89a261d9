import type { FontWeight } from "@/widgets/layoutGlobals";

// Inter Medium stands in for San Francisco. Advance widths of ASCII 32 to 126, in hundredths of
// an em, with tabular figures.
const ASCII_WIDTHS = [
  27, 30, 49, 64, 65, 99, 65, 31, 37, 37, 52, 65, 27, 65, 27, 37, 65, 65, 65, 65, 65, 65, 65, 65,
  65, 65, 27, 27, 67, 67, 67, 53, 98, 71, 66, 73, 72, 60, 59, 75, 74, 27, 58, 69, 57, 91, 76, 77,
  64, 77, 65, 65, 65, 74, 71, 100, 70, 70, 64, 37, 37, 37, 48, 46, 34, 57, 62, 58, 62, 59, 38, 62,
  60, 25, 25, 56, 25, 89, 60, 60, 62, 62, 39, 54, 34, 60, 57, 83, 56, 58, 56, 44, 35, 44, 67,
];
const FIRST_ASCII_CODE = 32;
const FIRST_CJK_CODE = 0x2e80;
const SCALE_BY_WEIGHT = { regular: 0.99, medium: 1, semibold: 1.01, bold: 1.02 };

/** San Francisco is narrower than Inter by about this fraction of an em for each character. */
export const LETTER_SPACING_EM = -0.02;

function getCharacterWidth(character: string): number {
  const code = character.codePointAt(0) ?? 0;
  const asciiWidth = ASCII_WIDTHS[code - FIRST_ASCII_CODE];
  if (asciiWidth) return asciiWidth;
  if (/[₀-₉]/.test(character)) return 47;
  if (/[·\s’]/.test(character)) return 29;
  return code >= FIRST_CJK_CODE || /[—…]/.test(character) ? 100 : 65;
}

export function measureText(text: string, fontSize: number, fontWeight: FontWeight): number {
  let widthEm = 0;
  for (const character of text) {
    widthEm += (getCharacterWidth(character) / 100) * SCALE_BY_WEIGHT[fontWeight];
    widthEm += LETTER_SPACING_EM;
  }
  return widthEm * fontSize;
}
