function normalizeName(name: string): string {
  return name.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();
}

/** Compares names regardless of case, character width and spacing. */
export function isSameName(firstName: string, secondName: string): boolean {
  return normalizeName(firstName) === normalizeName(secondName);
}

/** Returns true when `name` contains `query`, under the same rules as `isSameName`. */
export function matchesQuery(name: string, query: string): boolean {
  return normalizeName(name).includes(normalizeName(query));
}
