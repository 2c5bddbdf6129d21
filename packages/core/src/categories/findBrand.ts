import { listDistinctTerms, matchTerms } from './matchTerms';

/** Returns the first known brand in `text`, in its display spelling: "SONY" gives "Sony". */
export function findBrand(text: string): string | null {
  const terms = listDistinctTerms(matchTerms(text));
  return (
    terms.find(({ kind }) => kind === 'brands' || kind === 'specialistBrands')?.spelling ?? null
  );
}
