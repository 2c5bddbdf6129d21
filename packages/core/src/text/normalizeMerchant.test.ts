import { normalizeMerchant } from './normalizeMerchant';

test.each([
  ['Amazon', 'amazon'],
  ['Amazon.com', 'amazon'],
  ['Amazon.de', 'amazon'],
  ['www.amazon.co.uk', 'amazon'],
  ['Amazon EU S.à.r.l.', 'amazon'],
  ['Amazon.com, Inc.', 'amazon'],
  ['Best Buy', 'bestbuy'],
  ['BestBuy.com', 'bestbuy'],
  ['The Home Depot', 'homedepot'],
  ['Lowe’s', 'lowes'],
  ['Crate & Barrel', 'cratebarrel'],
  ['Crate and Barrel', 'cratebarrel'],
  ['J.Crew', 'jcrew'],
  ['The Store', 'thestore'],
  ['Озон', 'озон'],
])('normalizes the merchant %s to %s', (merchant, expectedKey) => {
  expect(normalizeMerchant(merchant)).toBe(expectedKey);
});
