import { limits } from '@foyer/domain';

/** The opening words on one line, never cut through a character. */
export function excerptOf(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  if (characters.length <= limits.summaryLength) return characters.join('');
  return `${characters
    .slice(0, limits.summaryLength - 1)
    .join('')
    .trimEnd()}…`;
}
