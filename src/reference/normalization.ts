export const APOSTROPHES = "'’‘ʼ`´";

const APOSTROPHE_PATTERN = new RegExp(`[${APOSTROPHES}]`, 'g');

export function foldAccents(text: string): string {
  return text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');
}

/**
 * Returns lowercase ASCII words separated by single spaces. Text without a letter or digit is only
 * trimmed, so that names such as "_____" remain searchable.
 */
export function normalizeText(text: string): string {
  const words = foldAccents(text.replace(APOSTROPHE_PATTERN, ''))
    .toLowerCase()
    .replace(/æ/g, 'ae')
    .match(/[a-z0-9]+/g);
  return words ? words.join(' ') : text.trim();
}

/** Returns the distinct words of normalized `text`. */
export function getWords(text: string): string[] {
  return [...new Set(text.split(' '))];
}
