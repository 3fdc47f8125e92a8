import { foldText, transformTexts } from './foldText';

export interface TextPart {
  text: string;
  isMatch: boolean;
}

export type Search<Item> = (query: string) => Item[];

/** Items with the folded text of each at the same index. */
interface Candidates<Item> {
  items: Item[];
  keys: string[];
}

function splitQuery(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}

function filterByTerm<Item>({ items, keys }: Candidates<Item>, term: string): Candidates<Item> {
  const matchedItems: Item[] = [];
  const matchedKeys: string[] = [];
  for (let index = 0; index < keys.length; index += 1) {
    if (!keys[index].includes(term)) continue;
    matchedItems.push(items[index]);
    matchedKeys.push(keys[index]);
  }
  return { items: matchedItems, keys: matchedKeys };
}

/** Returns a function that finds, in order, the items whose text holds every word of a query. */
export function createSearch<Item>(items: Item[], getText: (item: Item) => string): Search<Item> {
  const allCandidates = { items, keys: transformTexts(items.map(getText), foldText) };
  let lastTerms: string[] = [];
  let lastMatches = allCandidates;

  return (query) => {
    const terms = splitQuery(query);
    if (terms.length === 0) return [];

    // Typing usually extends the query, and then only the previous matches can still match.
    const isNarrower = lastTerms.every((term, index) => terms[index]?.includes(term));
    const newTerms = isNarrower ? terms.filter((term) => !lastTerms.includes(term)) : terms;
    lastMatches = newTerms.reduce(filterByTerm, isNarrower ? lastMatches : allCandidates);
    lastTerms = terms;
    return lastMatches.items;
  };
}

/** Splits `text` into the parts that do and do not match a word of `query`. */
export function splitMatches(text: string, query: string): TextPart[] {
  const characters = [...text];
  const foldedCharacters = transformTexts(characters, foldText);
  const foldedText = foldedCharacters.join('');
  const isMatchedAt = new Array<boolean>(foldedText.length).fill(false);
  for (const term of splitQuery(query)) {
    for (
      let start = foldedText.indexOf(term);
      start >= 0;
      start = foldedText.indexOf(term, start + term.length)
    ) {
      isMatchedAt.fill(true, start, start + term.length);
    }
  }

  const parts: TextPart[] = [];
  let foldedIndex = 0;
  characters.forEach((character, index) => {
    const lastPart = parts.at(-1);
    const foldedLength = foldedCharacters[index].length;
    // A combining mark folds to nothing and stays with its base letter.
    const isMatch = foldedLength === 0 ? (lastPart?.isMatch ?? false) : isMatchedAt[foldedIndex];
    foldedIndex += foldedLength;
    if (lastPart?.isMatch === isMatch) lastPart.text += character;
    else parts.push({ text: character, isMatch });
  });
  return parts;
}
