import type { CodePurpose, Timestamp } from '@inventory/core';
import type { Generated } from 'kysely';

export type AuthTables = {
  sessions: {
    tokenHash: string;
    /** Null after account deletion, so that the user's other phones can be told about it. */
    userId: string | null;
    lastUsedAt: Timestamp;
  };
  signInChallenges: {
    id: string;
    email: string;
    purpose: CodePurpose;
    codeHash: string;
    attemptCount: Generated<number>;
    expiresAt: Timestamp;
  };
};
