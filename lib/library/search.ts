import { foldText, transformTexts } from './foldText';

export interface TextPart {
  text: string;
  isMatch: boolean;
}

export type Search<Item> = (query: string) => Item[];

function splitQuery(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}

/** Returns a function that finds, in order, the items whose text holds every word of a query. */
export function createSearch<Item>(items: Item[], getText: (item: Item) => string): Search<Item> {
  const keys = transformTexts(items.map(getText), foldText);
  return (query) => {
    // The longest word excludes the most items, so few of them reach the check of the other words.
    const [longestTerm, ...otherTerms] = splitQuery(query).sort(
      (first, second) => second.length - first.length,
    );
    if (longestTerm === undefined) return [];
    const hasOtherTerms = (key: string): boolean => otherTerms.every((term) => key.includes(term));
    return items.filter(
      (_, index) =>
        keys[index].includes(longestTerm) && (otherTerms.length === 0 || hasOtherTerms(keys[index])),
    );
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
