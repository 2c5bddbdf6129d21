import type { RequestHandler } from 'express';
import {
  contentSecurityPolicy,
  referrerPolicy,
  strictTransportSecurity,
  xContentTypeOptions,
  xPoweredBy,
} from 'helmet';

/** The phone's HTTP cache would retain a user's responses after sign-out. It stores only GET. */
const forbidCaching: RequestHandler = (request, response, next) => {
  if (request.method === 'GET') {
    response.set('Cache-Control', 'no-store');
  }
  next();
};

/**
 * helmet's other defaults protect pages with scripts and cookies, which the API does not have, and
 * would double the size of the response that every open app polls for.
 */
export const SECURITY_HEADERS = [
  contentSecurityPolicy({ useDefaults: false, directives: { defaultSrc: "'none'" } }),
  strictTransportSecurity({ includeSubDomains: false }),
  referrerPolicy(),
  xContentTypeOptions(),
  xPoweredBy(),
  forbidCaching,
];
