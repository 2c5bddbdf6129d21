import { compileLabels } from '../labels/labels';
import { createKey, hasLetter } from '../labels/phraseSet';

const SENDER_ROLES = compileLabels('senderRole');

export function trimName(text: string): string {
  return text.replace(/^[\s"'|:,@–-]+|[\s"'|:,!@–-]+$/g, '').replace(/(?<=\p{Ll}{4})\.$/u, '');
}

export function isPlausibleName(name: string | null | undefined): name is string {
  return !!name && hasLetter(name) && !/\S@\S/.test(name);
}

/** Removes role words at either end: "The Acme Team" and "Orders | Acme" name the same shop. */
export function removeSenderRoles(name: string): string {
  const words = name
    .replace(/ (?:via|\(via) .*/, '')
    .replace(/^The (?=.+ Team$)/i, '')
    .split(' ');
  const isRole = (roleWords: string[]): boolean =>
    SENDER_ROLES.removePhrases(createKey(roleWords.join(' '))) === '';
  const endIndex = words.findIndex((_, index) => isRole(words.slice(index)));
  const startIndex = words.findLastIndex((_, index) => isRole(words.slice(0, index)));
  const shopWords = words.slice(startIndex, endIndex === -1 ? undefined : endIndex);
  return trimName(shopWords.join(' ').replace(/^(?:\S+ )?(?:at|from) /, ''));
}
