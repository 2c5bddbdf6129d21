import type { Account } from '@inventory/core';
import type { Dependencies } from '../dependencies';
import { loadGmailStatus } from '../gmail/gmailStatus';
import { getUser } from './userRepository';

export type AccountDependencies = Pick<Dependencies, 'database' | 'config'>;

export async function loadAccount(
  { database, config }: AccountDependencies,
  userId: string,
): Promise<Account> {
  const user = await getUser(database, userId);
  const { homeCurrency, timeZone, appearance, isRecapEnabled, recapWeekday, minimumItemPrice } =
    user;
  return {
    userId,
    email: user.email,
    hasPassword: user.passwordHash !== null,
    forwardingAddress: `${user.forwardingAlias}@${config.forwardingDomain}`,
    forwardingConfirmation: user.forwardingConfirmation,
    gmail: await loadGmailStatus({ database, config }, userId),
    settings: {
      homeCurrency,
      timeZone,
      appearance,
      isRecapEnabled,
      recapWeekday,
      minimumItemPrice,
    },
  };
}
