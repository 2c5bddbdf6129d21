import { accountCleanupJob } from '../accounts/accountCleanupJob';
import { credentialExpiryJob } from '../auth/credentialExpiryJob';
import type { JobDefinition } from './jobDefinition';

/** The jobs that a process with the `worker` role runs. */
export const JOB_DEFINITIONS: JobDefinition<never>[] = [accountCleanupJob, credentialExpiryJob];
