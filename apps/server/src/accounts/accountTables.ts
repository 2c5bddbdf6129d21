import type { Appearance, ForwardingConfirmation, Money, Timestamp } from '@inventory/core';
import type { Generated } from 'kysely';

export type AccountTables = {
  users: {
    id: Generated<string>;
    email: string;
    passwordHash: string | null;
    /** The lowercase local part of the forwarding address. */
    forwardingAlias: string;
    forwardingConfirmation: ForwardingConfirmation | null;
    homeCurrency: string;
    timeZone: string;
    appearance: Generated<Appearance>;
    isRecapEnabled: Generated<boolean>;
    recapWeekday: Generated<number>;
    minimumItemPrice: Money | null;
    syncEpoch: Generated<string>;
    syncVersion: Generated<number>;
    createdAt: Timestamp;
  };
  /** The clean-up steps that have not yet succeeded for a deleted user. */
  accountCleanups: { userId: string; stepName: string; input: Buffer | null };
};
