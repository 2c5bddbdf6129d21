import { scryptSync } from 'node:crypto';
import { hashPassword, verifyPassword } from './passwordHash';

function createLowCostHash(password) {
  const key = scryptSync(password, 'salt', 32, { cost: 16, blockSize: 1, parallelization: 1 });
  return `scrypt:16:1:1:salt:${key.toString('base64')}`;
}

test('salts each hash', async () => {
  expect(await hashPassword('correct horse')).not.toBe(await hashPassword('correct horse'));
});

test('verifies with the parameters stored in the hash', async () => {
  expect(await verifyPassword('correct horse', createLowCostHash('correct horse'))).toBe(true);
});

test('accepts an accented letter that is typed as two code points', async () => {
  expect(await verifyPassword('cafe\u0301 noir', createLowCostHash('caf\u00e9 noir'))).toBe(true);
});
