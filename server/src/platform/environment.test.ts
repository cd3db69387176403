import { isAbsolute, resolve } from 'node:path';
import { expect, test } from 'vitest';
import { readEnvironment, settingsFrom } from './environment';

test('the defaults are private, and hold no secret', () => {
  const environment = readEnvironment({ SECRET: '', PORT: ' ' });
  expect(environment).toMatchObject({ HOST: '127.0.0.1', PORT: 3000 });
  expect(environment.SECRET).toBeUndefined();
  expect(environment.TRUST_PROXY).toBeUndefined();
  expect(settingsFrom(environment, 'secret')).toMatchObject({
    adminPhones: [],
    codesPerHour: 500,
    waitingOrderLimit: 5,
  });
  expect(isAbsolute(environment.DATA_DIR)).toBe(true);
  const elsewhere = { npm_package_name: 'yuzhny-stol', INIT_CWD: '/elsewhere' };
  expect(readEnvironment(elsewhere).DATA_DIR).toBe(environment.DATA_DIR);
});

test('settings are read as people type them', () => {
  const typed = {
    ADMIN_PHONE: '8 (900) 123-45-67',
    DATABASE_URL: 'postgres://stol@/stol?host=/run/postgresql',
    PUBLIC_URL: 'https://Stol.example/',
    TRUST_PROXY: '127.0.0.1, 10.0.0.0/8,::1',
  };
  expect(readEnvironment(typed)).toMatchObject({
    ADMIN_PHONE: '+79001234567',
    PUBLIC_URL: 'https://stol.example',
    TRUST_PROXY: ['127.0.0.1', '10.0.0.0/8', '::1'],
  });
});

test('a relative DATA_DIR starts where it was typed', () => {
  const typed = { DATA_DIR: 'data', INIT_CWD: '/srv/stol' };
  const through = (name: string) => readEnvironment({ ...typed, npm_package_name: name }).DATA_DIR;
  expect(through('@yuzhny-stol/server')).toBe(resolve('/srv/stol/data'));
  expect(through('another-project')).toBe(resolve('data'));
});

test.each([
  ['HOST', 'localhost:3000'],
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://user:hunter2@localhost/stol'],
  ['DATABASE_URL', 'postgres://user:hun/ter#2@localhost/stol'],
  ['SECRET', 'hunter2'],
  ['ADMIN_PHONE', '555'],
  ['CODE_GATEWAY_URL', 'gateway.example'],
  ['CODE_GATEWAY_OK', '(unclosed'],
  ['CODES_PER_HOUR', 'many'],
  ['WAITING_ORDER_LIMIT', '2.5'],
  ['PUBLIC_URL', 'stol.example'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['RATE_LIMIT', '-7'],
  ['LOG_LEVEL', 'loud'],
])('%s=%s is refused by name, without its value', (name, value) => {
  const read = () => readEnvironment({ [name]: value });
  expect(read).toThrow(new RegExp(`^${name} must be \\w`));
  expect(read).not.toThrow(value);
});
