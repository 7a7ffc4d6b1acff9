import { expect, test } from 'vitest';

import { parseConfig } from '../config';

const REQUIRED_ENV = {
  DATABASE_URL: 'postgres://chipless@localhost/chipless',
  SMTP_URL: 'smtp://localhost:2525',
  MAIL_FROM: 'Chipless <sign-in@example.test>',
};

test('defaults to port 3000 and no trusted proxy', () => {
  expect(parseConfig(REQUIRED_ENV)).toEqual({
    ...REQUIRED_ENV,
    PORT: 3000,
    TRUSTED_PROXY_COUNT: 0,
  });
});

test('names every missing variable', () => {
  expect(() => parseConfig({})).toThrow(
    'DATABASE_URL is not set; SMTP_URL is not set; MAIL_FROM is not set',
  );
});

test('treats a blank value as unset', () => {
  expect(parseConfig({ ...REQUIRED_ENV, PORT: ' ' }).PORT).toBe(3000);
});

test('ignores the carriage return that a file with CRLF line ends leaves', () => {
  const config = parseConfig({ ...REQUIRED_ENV, DATABASE_URL: `${REQUIRED_ENV.DATABASE_URL}\r` });

  expect(config.DATABASE_URL).toBe(REQUIRED_ENV.DATABASE_URL);
});

test.each([
  ['DATABASE_URL', 'localhost:5432', 'must start with postgres://'],
  ['SMTP_URL', 'user:secret@localhost', 'must start with smtp:// or smtps://'],
  ['MAIL_FROM', 'Chipless', 'must contain an e-mail address'],
  ['PORT', 'http', 'must be an integer from 0 to 65535'],
  ['TRUSTED_PROXY_COUNT', 'true', 'must be the number of proxies in front of the server'],
])('explains an invalid %s without quoting its value', (name, value, message) => {
  expect(() => parseConfig({ ...REQUIRED_ENV, [name]: value })).toThrow(
    new Error(`${name} ${message}`),
  );
});
