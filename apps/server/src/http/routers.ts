import type { Router } from 'express';
import { createAccountRouter } from '../accounts/accountRoutes';
import { createFileRouter } from '../attachments/fileRoutes';
import { createSessionRouter } from '../auth/sessionRoutes';
import { createSignInRouter } from '../auth/signInRoutes';
import type { Dependencies } from '../dependencies';
import { createExportRouter } from '../export/exportRoutes';
import { createExtractionRouter } from '../extraction/extractionRoutes';
import { createForwardingRouter } from '../forwarding/forwardingRoutes';
import { createGmailCallbackRouter, createGmailRouter } from '../gmail/gmailRoutes';
import { createHealthRouter } from '../health/healthRoutes';
import { createImportRouter } from '../import/importRoutes';
import { createEmailActivityRouter } from '../inboundMessages/emailActivityRoutes';
import { createSyncRouter } from '../sync/syncRoutes';

type RouterFactory = (dependencies: Dependencies) => Router;

export const PUBLIC_ROUTERS: RouterFactory[] = [
  createHealthRouter,
  createSignInRouter,
  createGmailCallbackRouter,
];

/** A request reaches these routers only with a valid session. */
export const AUTHENTICATED_ROUTERS: RouterFactory[] = [
  createSyncRouter,
  createSessionRouter,
  createAccountRouter,
  createFileRouter,
  createExtractionRouter,
  createForwardingRouter,
  createGmailRouter,
  createEmailActivityRouter,
  createExportRouter,
  createImportRouter,
];
