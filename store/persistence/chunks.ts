/** In UTF-16 code units. At three UTF-8 bytes each, a chunk stays under Android's 2 MB limit. */
export const MAX_CHUNK_LENGTH = 512 * 1024;

function isHighSurrogate(codeUnit: number): boolean {
  return codeUnit >= 0xd800 && codeUnit <= 0xdbff;
}

/**
 * Splits `text` without separating a surrogate pair, whose halves would not survive UTF-8 encoding.
 */
export function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    let endIndex = startIndex + MAX_CHUNK_LENGTH;
    if (isHighSurrogate(text.charCodeAt(endIndex - 1))) endIndex -= 1;
    chunks.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}
