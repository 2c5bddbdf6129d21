import { loadConfig } from './config';

const REQUIRED_VARIABLES = {
  SERVER_SECRET: '6f1d0c9a4b7e82355ad1c07e9b3f48d2',
  DATABASE_URL: 'postgres://inventory@database.example.test/inventory',
  REDIS_URL: 'redis://redis.example.test',
  MEDIA_DIRECTORY: '/var/lib/inventory',
  FORWARDING_DOMAIN: 'in.example.test',
  OUTGOING_SMTP_URL: 'smtps://smtp.example.test',
  MAIL_FROM: 'codes@example.test',
};

function loadConfigWith(overrides) {
  return loadConfig({ ...REQUIRED_VARIABLES, ...overrides });
}

test('selects every role by default', () => {
  expect(loadConfigWith({}).roles).toEqual(['api', 'worker', 'smtp']);
});

test('parses a comma-separated list', () => {
  expect(loadConfigWith({ ROLES: 'api, worker' }).roles).toEqual(['api', 'worker']);
});

test('uses the default for an empty variable', () => {
  expect(loadConfigWith({ HTTP_PORT: '' }).httpPort).toBe(3000);
});

test.each(Object.keys(REQUIRED_VARIABLES))('refuses a missing %s', (name) => {
  expect(() => loadConfigWith({ [name]: undefined })).toThrow(`${name} is required`);
});

test.each(['6f1d0c9a', 'change-me-before-you-deploy-this-server', 'x'.repeat(64)])(
  'refuses the secret %s',
  (secret) => {
    expect(() => loadConfigWith({ SERVER_SECRET: secret })).toThrow('SERVER_SECRET');
  },
);

test.each([
  ['ROLES', 'api,web'],
  ['HTTP_PORT', 'eighty'],
  ['TRUSTED_PROXIES', 'true'],
])('names %s when it is %s', (name, value) => {
  expect(() => loadConfigWith({ [name]: value })).toThrow(name);
});

test('does not quote an invalid URL, which can hold a password', () => {
  expect(() => loadConfigWith({ DATABASE_URL: 'mysql://root:hunter2@host' })).toThrow(
    /^(?!.*hunter2)DATABASE_URL/,
  );
});
