/** Counts as the server does: Unicode code points, without the surrounding white space. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}
