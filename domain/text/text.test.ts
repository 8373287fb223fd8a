import { compareNaturally, formatCount, getInitials } from './format';
import { getSearchWords, normalizeMultilineText, normalizeText } from './normalize';

it.each([
  ['  Ana \t María ', 'Ana María'],
  ['Mari\u0301a', 'María'],
  ['\uFEFFAna\u200B', 'Ana'],
  ['Ana\u00A0Ruiz', 'Ana Ruiz'],
])('normalizes %j to %j', (text, expectedText) => {
  expect(normalizeText(text)).toBe(expectedText);
});

it('keeps the line breaks of multiline text', () => {
  expect(normalizeMultilineText('First\r\nSecond\n')).toBe('First\nSecond');
});

it.each([
  ['Anne-Marie O’Brien', ['anne', 'marie', 'obrien']],
  ['Łukasz Weiß', ['lukasz', 'weiss']],
  ['Ольга 李明', ['ольга', '李明']],
])('splits %s into search words', (text, expectedWords) => {
  expect(getSearchWords(text)).toEqual(expectedWords);
});

it('sorts numbers inside labels by value', () => {
  expect(['T10', 't2', 'T1', 'Main'].sort(compareNaturally)).toEqual(['Main', 'T1', 't2', 'T10']);
});

it.each([
  ['Ana María Ruiz', 'AR'],
  ['Cher', 'C'],
  ['(Émile) 王', 'É王'],
])('takes the initials of %s', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

it.each([
  [1, '1 seat'],
  [2000, '2,000 seats'],
])('counts %i as %s', (count, expectedText) => {
  expect(formatCount(count, 'seat')).toBe(expectedText);
});
