export function splitSearchTerms(search: string): string[] {
  return search.normalize('NFKC').toLowerCase().split(/\s+/).filter(Boolean);
}

export function containsAllTerms(text: string, terms: string[]): boolean {
  return terms.every((term) => text.toLowerCase().includes(term));
}

/** Splits `text` so that the parts at odd indexes are matches of `terms`. */
export function splitAtTerms(text: string, terms: string[]): string[] {
  if (terms.length === 0) return [text];
  const patterns = terms.map((term) => term.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'));
  return text.split(new RegExp(`(${patterns.join('|')})`, 'i'));
}
