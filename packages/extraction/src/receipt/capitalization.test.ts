import { capitalizeName } from './capitalization';

test.each([
  ['SONY USB-C CABLE 2M', 'Sony USB-C Cable 2M'],
  ["MEN'S SOCKS FOR HIKING", "Men's Socks for Hiking"],
  ['DEWALT DCD771 DRILL', 'DeWalt DCD771 Drill'],
  ['iPhone 15 case', 'iPhone 15 case'],
  ['storage box', 'Storage box'],
])('writes "%s" as "%s"', (printedName, expectedName) => {
  expect(capitalizeName(printedName)).toBe(expectedName);
});
