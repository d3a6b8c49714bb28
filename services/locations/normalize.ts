/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  ł: "l",
  ø: "o",
  đ: "d",
  ð: "d",
  ı: "i",
  ß: "ss",
  æ: "ae",
};

export function removeAccents(text: string): string {
  return text.normalize("NFD").replace(/[\u0300-\u036f]/g, "");
}

/** Returns lower-case words without accents or punctuation, separated by single spaces. */
export function normalizeSearchText(text: string): string {
  return removeAccents(text)
    .toLowerCase()
    .replace(/[łøđðıßæ]/g, (letter) => BASE_LETTERS[letter])
    .replace(/['‘’ʻ`]/g, "")
    .replace(/[\s,.()/|_–-]+/g, " ")
    .trim();
}
