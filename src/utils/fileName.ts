// File systems allow 255 bytes, and a character takes up to four.
const MAX_BASE_NAME_LENGTH = 60;

/** Returns a file name for title without path separators or other characters that file systems or file URIs reserve. */
export function buildFileName(title: string, extension: string): string {
  const words = title.replace(/[\u0000-\u0020/\\:*?"<>|.%#[\]^]+/g, ' ').trim();
  return `${Array.from(words).slice(0, MAX_BASE_NAME_LENGTH).join('').trim() || 'Camber'}.${extension}`;
}
