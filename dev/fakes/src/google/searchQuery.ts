// A group in braces, or `operator:value` with an optional minus. A value can be `(a OR b)`.
const TERM_PATTERN = /\{[^}]*\}|\S+:\([^)]*\)|\S+/g;
const WORD_PATTERN = /[\p{L}\p{N}]+/gu;

type SearchableMessage = { subject: string; labelIds: string[]; receivedAt: Date };

function matchesOperator(message: SearchableMessage, operator: string, value: string): boolean {
  switch (operator) {
    case 'subject':
      // Gmail matches whole words.
      return message.subject.toLowerCase().match(WORD_PATTERN)?.includes(value) ?? false;
    case 'category':
      return message.labelIds.includes(`CATEGORY_${value.toUpperCase()}`);
    case 'in':
      return message.labelIds.includes(value === 'drafts' ? 'DRAFT' : value.toUpperCase());
    case 'after':
      return message.receivedAt.getTime() >= Number(value) * 1000;
    default:
      throw new Error(`Search operator is not implemented: operator=${operator}`);
  }
}

function splitTerms(query: string): string[] {
  return query.match(TERM_PATTERN) ?? [];
}

function matchesTerm(message: SearchableMessage, term: string): boolean {
  if (term.startsWith('-')) {
    return !matchesTerm(message, term.slice(1));
  }
  if (term.startsWith('{')) {
    return splitTerms(term.slice(1, -1)).some((innerTerm) => matchesTerm(message, innerTerm));
  }
  const [operator = '', valueList = ''] = term.split(':');
  const values = valueList.replace(/[()]/g, '').split(' OR ');
  return values.some((value) => matchesOperator(message, operator, value.toLowerCase()));
}

/** Implements the part of Gmail's search syntax that the server uses. */
export function matchesQuery(message: SearchableMessage, query: string): boolean {
  return splitTerms(query).every((term) => matchesTerm(message, term));
}
