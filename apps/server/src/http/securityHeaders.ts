import {
  contentSecurityPolicy,
  referrerPolicy,
  strictTransportSecurity,
  xContentTypeOptions,
} from 'helmet';

/**
 * helmet's other defaults protect pages with scripts and cookies, which the API does not have, and
 * would double the size of the response that every open app polls for.
 */
export const SECURITY_HEADERS = [
  contentSecurityPolicy({ useDefaults: false, directives: { defaultSrc: "'none'" } }),
  strictTransportSecurity({ includeSubDomains: false }),
  referrerPolicy(),
  xContentTypeOptions(),
];
