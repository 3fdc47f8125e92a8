import { createSearch, splitMatches } from '@/lib/library/search';

const TITLES = ['Café Müller', 'Straße', 'What (2024)?', 'big.buck.bunny', 'ΟΔΟΣ', 'Москва', '東京の夜'];
const createTitleSearch = () => createSearch(TITLES, (title) => title);

test.each([
  ['CAFE muller', 'Café Müller'],
  ['strasse', 'Straße'],
  ['(2024)?', 'What (2024)?'],
  ['bunny big', 'big.buck.bunny'],
  ['οδός', 'ΟΔΟΣ'],
  ['МОСК', 'Москва'],
  ['京', '東京の夜'],
])('query "%s" finds "%s"', (query, expected) => {
  expect(createTitleSearch()(query)).toEqual([expected]);
});

test.each([
  ["grandma's", 'Grandma’s garden'],
  ['grandma’s', "Grandma's garden"],
])('query "%s" finds "%s" with the other apostrophe', (query, title) => {
  expect(createSearch([title], (text) => text)(query)).toEqual([title]);
});

test('treats pattern characters as plain text', () => {
  expect(createTitleSearch()('.*')).toEqual([]);
});

test('finds nothing for a blank query', () => {
  expect(createTitleSearch()('  ')).toEqual([]);
});

test('requires every word of the query', () => {
  expect(createTitleSearch()('bunny cafe')).toEqual([]);
});

test('marks a match in the original spelling', () => {
  expect(splitMatches('Le Café', 'cafe')).toEqual([
    { text: 'Le ', isMatch: false },
    { text: 'Café', isMatch: true },
  ]);
});

test('keeps a combining mark inside the match of its base letter', () => {
  expect(splitMatches('e\u0301t', 'e')).toEqual([
    { text: 'e\u0301', isMatch: true },
    { text: 't', isMatch: false },
  ]);
});

test('marks the right characters after a letter that folds to two', () => {
  expect(splitMatches('Straße 🎬 5', '5').at(-1)).toEqual({ text: '5', isMatch: true });
});
