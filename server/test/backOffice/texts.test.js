import { expect, test } from 'vitest';
import { TEXTS } from '../../src/backOffice/texts/index.js';

function listKeys(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'object' ? listKeys(value, `${prefix}${key}.`) : `${prefix}${key}`,
  );
}

test('Korean and English have the same texts', () => {
  expect(listKeys(TEXTS.ko).sort()).toEqual(listKeys(TEXTS.en).sort());
});
