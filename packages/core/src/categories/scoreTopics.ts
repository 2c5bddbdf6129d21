import type { TermKind, Topic } from './lexicon';
import { matchTerms, type Clause } from './matchTerms';
import { scoreBookForm } from './scoreBookForm';
import type { Term } from './termIndex';

export type TopicScore = { topic: Topic; score: number };

const WEIGHT_BY_KIND: Record<TermKind, number> = {
  products: 2.5,
  germanicProducts: 2.5,
  romanceProducts: 2.5,
  genericProducts: 1.5,
  qualifiers: 3.5,
  brands: 3.5,
  hints: 1,
  merchants: 0,
};
const HEAD_NOUN_WEIGHT = 2.75;
const PURPOSE_WEIGHT = 4;
const MERCHANT_WEIGHT = 2;

/** Returns the topic with the most evidence, or undefined when there is no evidence. */
export function findBestTopic(name: string, merchant = ''): TopicScore | undefined {
  const scoreByTopic = new Map<Topic, number>();
  for (const { topic, score } of [...scoreName(name), ...scoreMerchant(merchant)]) {
    scoreByTopic.set(topic, (scoreByTopic.get(topic) ?? 0) + score);
  }
  let best: TopicScore | undefined;
  for (const [topic, score] of scoreByTopic) {
    if (score > (best?.score ?? 0)) {
      best = { topic, score };
    }
  }
  return best;
}

function scoreName(name: string): TopicScore[] {
  const clauses = matchTerms(name).map(resolveModifiers);
  const scores: TopicScore[] = [];
  const headNoun = findHeadNoun(clauses);
  if (headNoun) {
    scores.push({ topic: headNoun.topic, score: HEAD_NOUN_WEIGHT });
  }
  const purpose = clauses.find((clause) => clause.isPurpose)?.terms.find(isQualifier);
  if (purpose) {
    scores.push({ topic: purpose.topic, score: PURPOSE_WEIGHT });
  }
  for (const term of new Set(clauses.flatMap((clause) => clause.terms))) {
    scores.push({ topic: term.topic, score: WEIGHT_BY_KIND[term.kind] });
  }
  scores.push({ topic: 'books', score: scoreBookForm(name) });
  return scores;
}

function scoreMerchant(merchant: string): TopicScore[] {
  const term = matchTerms(merchant)
    .flatMap((clause) => clause.terms)
    .find(({ kind }) => kind !== 'hints' && kind !== 'genericProducts');
  return term ? [{ topic: term.topic, score: MERCHANT_WEIGHT }] : [];
}

function resolveModifiers(clause: Clause): Clause {
  const lastNounIndex = clause.terms.findLastIndex((term) => isNoun(term) && term.topic !== 'food');
  const terms = clause.terms
    .map((term, index) => {
      const previousTerm = clause.terms[index - 1];
      return previousTerm &&
        isQualifier(previousTerm) &&
        isNoun(term) &&
        term.topic !== 'toys' &&
        term.topic !== 'books'
        ? { ...term, topic: previousTerm.topic }
        : term;
    })
    .filter((term, index) => term.topic !== 'food' || !isNoun(term) || index > lastNounIndex);
  return { ...clause, terms };
}

function findHeadNoun(clauses: Clause[]): Term | undefined {
  const products =
    clauses.find(({ terms }) => terms.some(isProduct))?.terms.filter(isProduct) ?? [];
  return products[0]?.kind === 'romanceProducts' ? products[0] : products.at(-1);
}

function isQualifier({ kind }: Term): boolean {
  return kind === 'qualifiers';
}
function isProduct({ kind }: Term): boolean {
  return kind === 'products' || kind === 'germanicProducts' || kind === 'romanceProducts';
}
function isNoun(term: Term): boolean {
  return isProduct(term) || term.kind === 'genericProducts';
}
