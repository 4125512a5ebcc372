import { expect, it } from 'vitest';
import { parseConfig } from './config';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/senda',
  SECRET_KEY: 'k'.repeat(32),
  PUBLIC_URL: 'https://senda.example',
  ATTACHMENT_DIRECTORY: 'attachments',
};

it.each(Object.keys(ENVIRONMENT))('has no default for %s', name => {
  expect(() => parseConfig({ ...ENVIRONMENT, [name]: undefined })).toThrow(name);
});

it('refuses a SECRET_KEY of 31 characters', () => {
  expect(() => parseConfig({ ...ENVIRONMENT, SECRET_KEY: 'k'.repeat(31) })).toThrow('SECRET_KEY');
});

it('refuses an http PUBLIC_URL that is not localhost', () => {
  expect(() => parseConfig({ ...ENVIRONMENT, PUBLIC_URL: 'http://senda.example' })).toThrow(
    'PUBLIC_URL',
  );
});

it('derives a different key for each purpose', () => {
  const keys = Object.values(parseConfig(ENVIRONMENT).keys).map(key => key.toString('hex'));

  expect(new Set(keys).size).toBe(keys.length);
});
