// Upper bounds of character widths, in ems, that hold for Helvetica, Arial and Roboto.
const NARROW_WIDTH = 0.57;
const CAPITAL_WIDTH = 0.78;
const WIDE_WIDTH = 1.05;

function estimateWidth(text: string): number {
  const capitalsAndWideCharacters = text.replace(/[a-ln-vx-z0-9 .,:;'"()/·£$€!?-]/g, '');
  const wideCount = capitalsAndWideCharacters.replace(/[A-LN-VX-Zw]/g, '').length;
  const capitalCount = capitalsAndWideCharacters.length - wideCount;
  const narrowCount = text.length - capitalsAndWideCharacters.length;
  return narrowCount * NARROW_WIDTH + capitalCount * CAPITAL_WIDTH + wideCount * WIDE_WIDTH;
}

/**
 * Splits `text` into lines no wider than `maxWidth` ems, between words where it can. Wrapping in
 * code gives each row a known height on every print engine.
 */
export function wrapText(text: string, maxWidth: number): string[] {
  if (text.length * WIDE_WIDTH <= maxWidth || estimateWidth(text) <= maxWidth) {
    return text === '' ? [] : [text];
  }

  const words = text.match(/\S+\s?/g) ?? [];
  const lines = [''];
  for (const segment of words.flatMap((word) =>
    estimateWidth(word) > maxWidth ? [...word] : word,
  )) {
    if (estimateWidth(lines[lines.length - 1] + segment.trimEnd()) > maxWidth) lines.push('');
    lines[lines.length - 1] += segment;
  }
  return lines.map((line) => line.trim());
}
