import type { Timestamp } from '@inventory/core';

/** When a job has to process a user again. A null field is not a condition. */
export type Checkpoint = {
  /** The user is due once `users.sync_version` is greater. */
  syncVersion: number | null;
  nextRunAt: Timestamp | null;
};

export type CheckpointTables = { checkpoints: Checkpoint & { userId: string; jobName: string } };
