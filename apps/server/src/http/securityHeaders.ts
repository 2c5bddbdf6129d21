import type { RequestHandler } from 'express';
import {
  contentSecurityPolicy,
  strictTransportSecurity,
  xContentTypeOptions,
  xPoweredBy,
} from 'helmet';

/** A phone's HTTP cache would retain responses after sign-out, on iOS those to POST too. */
const forbidCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

/**
 * helmet's other defaults protect pages with scripts and cookies, which the API does not have, and
 * would double the size of the response that every open app polls for.
 */
export const SECURITY_HEADERS = [
  contentSecurityPolicy({ useDefaults: false, directives: { defaultSrc: "'none'" } }),
  strictTransportSecurity({ includeSubDomains: false }),
  xContentTypeOptions(),
  xPoweredBy(),
  forbidCaching,
];
