import { accountCleanupJob } from '../accounts/accountCleanupJob';
import { fileCleanupJob } from '../attachments/fileCleanupJob';
import { credentialExpiryJob } from '../auth/credentialExpiryJob';
import { exchangeRateJob } from '../exchangeRates/exchangeRateJob';
import { forwardJob, forwardRecoveryJob, largeForwardJob } from '../forwarding/forwardingJobs';
import { gmailRevocationJob } from '../gmail/revocationJobs';
import { gmailDispatchJob, gmailSyncJob } from '../gmail/syncJobs';
import { draftExpiryJob } from '../import/draftExpiryJob';
import { emailActivityExpiryJob } from '../inboundMessages/emailActivityExpiryJob';
import { recapJob } from '../recaps/recapJob';
import { priceCheckJob, revaluationJob } from '../valuation/valuationJobs';
import type { JobDefinition } from './jobDefinition';

/** The jobs that a process with the `worker` role runs. */
export const JOB_DEFINITIONS: JobDefinition<never>[] = [
  accountCleanupJob,
  fileCleanupJob,
  forwardJob,
  largeForwardJob,
  forwardRecoveryJob,
  gmailSyncJob,
  gmailDispatchJob,
  gmailRevocationJob,
  emailActivityExpiryJob,
  draftExpiryJob,
  credentialExpiryJob,
  priceCheckJob,
  revaluationJob,
  exchangeRateJob,
  recapJob,
];
