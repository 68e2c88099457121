const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Removes the differences of case and accents, which search and sorting ignore. */
export function foldText(text: string): string {
  return text.normalize('NFKD').replace(COMBINING_ACCENTS, '').toLowerCase();
}

/** A row matches a search if its folded text contains every term. */
export function getSearchTerms(query: string): string[] {
  return foldText(query)
    .split(/\s+/)
    .filter((term) => term !== '');
}
