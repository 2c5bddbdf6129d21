import type { Topic } from './lexicon';
import { listDistinctTerms, type Clause } from './matchTerms';
import type { Term } from './termIndex';

/** Products that keep their topic next to a qualifier: "golf shirt", "cat necklace". */
const UNAFFECTED_TOPICS_BY_QUALIFIER_TOPIC: Partial<Record<Topic, Topic[]>> = {
  other: ['books', 'clothing', 'jewelry', 'toys'],
  pets: ['books', 'jewelry', 'toys'],
  sports: ['books', 'clothing', 'jewelry'],
  toys: ['books', 'pets'],
  vehicle: ['books', 'toys'],
};

/**
 * Returns the head noun, which names the product itself, unless another term changes its topic: a
 * qualifier ("dog bed", "bed for dogs") or the make of a vehicle ("thermostat for BMW").
 */
export function findHeadTerm(clauses: Clause[]): Term | undefined {
  const purposeTerms = listDistinctTerms(clauses.filter((clause) => clause.isPurpose));
  const headClause = clauses.find(({ terms }) => terms.some(isProduct));
  const headNoun = headClause && findHeadNoun(headClause);
  if (!headNoun) {
    return purposeTerms.find(({ kind }) => kind === 'qualifiers');
  }
  return (
    [...purposeTerms, ...headClause.terms].find((term) => isQualifierOf(term, headNoun)) ??
    purposeTerms.find(isVehicleMake) ??
    headNoun
  );
}

/**
 * Removes food that is the flavor, color or content of something else: food beside a product
 * ("lip balm mango", "chocolate brown sofa") or before a generic noun ("cake stand").
 */
export function removeFoodModifiers({ terms, isPurpose }: Clause): Clause {
  const hasOtherProduct = terms.some((term) => isProduct(term) && term.topic !== 'food');
  const lastOtherNounIndex = terms.findLastIndex((term) => isNoun(term) && term.topic !== 'food');
  const isModifier = (term: Term, index: number): boolean =>
    isFoodNoun(term) && (hasOtherProduct || index < lastOtherNounIndex);
  return { terms: terms.filter((term, index) => !isModifier(term, index)), isPurpose };
}

/** The head noun is first in French, Spanish and Italian, and last in the other languages. */
function findHeadNoun({ terms }: Clause): Term | undefined {
  const products = terms.filter(isProduct);
  return products[0]?.kind === 'romanceProducts' ? products[0] : products.at(-1);
}

function isQualifierOf(term: Term, headNoun: Term): boolean {
  const unaffectedTopics = UNAFFECTED_TOPICS_BY_QUALIFIER_TOPIC[term.topic] ?? [];
  return term.kind === 'qualifiers' && !unaffectedTopics.includes(headNoun.topic);
}

function isVehicleMake({ topic, kind }: Term): boolean {
  return topic === 'vehicle' && kind === 'brands';
}

function isProduct({ kind }: Term): boolean {
  return kind === 'products' || kind === 'germanicProducts' || kind === 'romanceProducts';
}

function isNoun(term: Term): boolean {
  return isProduct(term) || term.kind === 'genericProducts';
}

function isFoodNoun(term: Term): boolean {
  return term.topic === 'food' && isNoun(term);
}
