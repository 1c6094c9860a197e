import { findNextCharacters, hasPrefix } from './sortedStrings';

/** Shorter text is within one edit of too many strings for a correction to be useful. */
const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 6;

/**
 * Returns the prefixes of `sortedStrings` that `editCount` edits of `tail` produce after `head`. An
 * edit deletes, inserts or replaces a character, or swaps two adjacent characters.
 */
function findEditedPrefixes(
  sortedStrings: string[],
  { head, tail, editCount }: { head: string; tail: string; editCount: number },
): string[] {
  const prefixes = new Set<string>();

  function applyEdits(fixedText: string, editableText: string, remainingCount: number) {
    if (remainingCount === 0) {
      const prefix = fixedText + editableText;
      if (hasPrefix(sortedStrings, prefix)) prefixes.add(prefix);
      return;
    }
    for (let offset = 0; offset < editableText.length; offset += 1) {
      const before = fixedText + editableText.slice(0, offset);
      const current = editableText.charAt(offset);
      const after = editableText.slice(offset + 1);
      if (!hasPrefix(sortedStrings, before)) return;

      applyEdits(before, after, remainingCount - 1);
      applyEdits(before + after.charAt(0) + current, after.slice(1), remainingCount - 1);
      for (const character of findNextCharacters(sortedStrings, before)) {
        applyEdits(before + character, after, remainingCount - 1);
        applyEdits(before + character, current + after, remainingCount - 1);
      }
    }
  }

  applyEdits(head, tail, editCount);
  return [...prefixes];
}

/** Returns the prefixes of `sortedStrings` that are at most one edit away from `text`. */
export function findCorrections(sortedStrings: string[], text: string): string[] {
  if (text.length < MIN_LENGTH_FOR_ONE_EDIT) return [];
  return findEditedPrefixes(sortedStrings, { head: '', tail: text, editCount: 1 });
}

/** Allows two edits. The first character is not edited, which bounds the search. */
export function findDistantCorrections(sortedStrings: string[], text: string): string[] {
  if (text.length < MIN_LENGTH_FOR_TWO_EDITS) return [];
  const parts = { head: text.charAt(0), tail: text.slice(1) };
  return findEditedPrefixes(sortedStrings, { ...parts, editCount: 2 });
}
