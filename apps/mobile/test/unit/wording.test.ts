import { expect, it } from 'vitest';
import { en } from '../../src/i18n/locales/en';

it('never lets a line break between a number and its unit', () => {
  expect(JSON.stringify(en).match(/\S*(\}\}|\d) (m|km|min|MB)\b/g)).toBeNull();
});
