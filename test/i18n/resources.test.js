import { resources } from '../../src/i18n/resources';

/** Lists `[path, text]` pairs. Korean has no singular form, so `_one` keys are left out. */
function listTexts(node, path = '') {
  if (typeof node === 'string') return path.endsWith('_one') ? [] : [[path, node]];
  return Object.entries(node).flatMap(([key, child]) => listTexts(child, `${path}.${key}`));
}

function getPlaceholdersByPath(language) {
  const entries = listTexts(resources[language].translation).map(([path, text]) => [
    path,
    [...new Set(text.match(/{{\w+}}/g))].sort(),
  ]);
  return Object.fromEntries(entries);
}

test('Korean and English have the same texts with the same placeholders', () => {
  expect(getPlaceholdersByPath('ko')).toEqual(getPlaceholdersByPath('en'));
});
