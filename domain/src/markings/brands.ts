import brandNames from './brand-names.json' with { type: 'json' };

export const BRAND_NAMES: readonly string[] = brandNames;

/** Reduces a brand name to unaccented capitals and digits, for comparison. */
export function toBrandKey(name: string): string {
  return name
    .normalize('NFKD')
    .toUpperCase()
    .replace(/[\u0300-\u036f\s.-]/g, '');
}

const BRAND_NAMES_BY_KEY = new Map(BRAND_NAMES.map((name) => [toBrandKey(name), name]));

/** Returns the listed spelling of `name`. An unlisted brand keeps its own spelling. */
export function canonicaliseBrand(name: string): string {
  return BRAND_NAMES_BY_KEY.get(toBrandKey(name)) ?? name.replace(/\s+/g, ' ').trim();
}
