import { FORM_RULES } from './formRules';
import { findHeadTerm, removeFoodModifiers } from './headNoun';
import type { TermKind, Topic } from './lexicon';
import { listDistinctTerms, matchTerms } from './matchTerms';
import type { Term } from './termIndex';

type TopicScore = { topic: Topic; score: number };

const SCORE_BY_KIND: Record<TermKind, number> = {
  specialistBrands: 7.5,
  brands: 3.5,
  qualifiers: 3,
  products: 2.5,
  germanicProducts: 2.5,
  romanceProducts: 2.5,
  genericProducts: 1.5,
  hints: 1,
  merchants: 0,
};
// With its own score, the head noun outweighs a brand and a hint of another topic.
const HEAD_NOUN_SCORE = 2.25;
// With its own score, a qualifier outweighs the noun that it qualifies and that noun's hints.
const HEAD_QUALIFIER_SCORE = 4.25;
const MERCHANT_SCORE = 2.25;

/** Returns the topics whose sum of scores is positive, the highest first. */
export function rankTopics(name: string, merchant = ''): TopicScore[] {
  const scores = [...scoreTerms(name), ...scoreForm(name), ...scoreMerchant(merchant)];
  const scoreByTopic = new Map<Topic, number>();
  for (const { topic, score } of scores) {
    scoreByTopic.set(topic, (scoreByTopic.get(topic) ?? 0) + score);
  }
  return [...scoreByTopic]
    .map(([topic, score]) => ({ topic, score }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score);
}

function scoreTerms(name: string): TopicScore[] {
  const clauses = matchTerms(name).map(removeFoodModifiers);
  const terms = listDistinctTerms(clauses);
  const headTerm = findHeadTerm(clauses);
  if (!headTerm) {
    return terms.map(scoreTerm);
  }
  const { topic, kind } = headTerm;
  const score = kind === 'qualifiers' ? HEAD_QUALIFIER_SCORE : HEAD_NOUN_SCORE;
  // Product names borrow the vocabulary of book titles: "The Perfect Summer Dress".
  const relevantTerms = topic === 'books' ? terms : terms.filter((term) => !isBookHint(term));
  return [{ topic, score }, ...relevantTerms.map(scoreTerm)];
}

function scoreForm(name: string): TopicScore[] {
  return FORM_RULES.filter(({ pattern }) => pattern.test(name));
}

/** A specialist shop is listed, or is a brand, or names what it sells: "Joe's Bike Shop". */
function scoreMerchant(merchant: string): TopicScore[] {
  const term = listDistinctTerms(matchTerms(merchant)).find(
    ({ kind }) => kind !== 'hints' && kind !== 'genericProducts',
  );
  return term ? [{ topic: term.topic, score: MERCHANT_SCORE }] : [];
}

function scoreTerm({ topic, kind }: Term): TopicScore {
  return { topic, score: SCORE_BY_KIND[kind] };
}

function isBookHint({ topic, kind }: Term): boolean {
  return topic === 'books' && kind === 'hints';
}
