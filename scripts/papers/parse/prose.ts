/** Spellings that English lacks. In lower case only, since English texts name Polish places. */
const POLISH_SPELLING = /^(?=\p{Ll})(wy..|.*([ąćęłńóśźż]|[cdrs]z|...(ych|ego)$))/u;
const POLISH_WORD =
  /^([iwz]|[Nn]a|[Nn]ie|jest|oraz|albo|lub|tak|aby|jak|dla|[Ll]uki?|[Jj]ed(en|na|no)|zdani[ae]|tekstu|liter|tabeli|pasuje)$/;
const INSTRUCTION_VERB =
  /^(Uwaga|Wpisz|Wybierz|Przeczytaj|Uzupełnij|Usłyszysz|Przetłumacz|Zakreśl|Wykorzyst\p{L}+|Dopasuj|Dobierz|Wymagana)\P{L}/u;

/** An option's letter is no word. */
export function wordsOf(text: string): string[] {
  return text.match(/\p{L}{2,}|\p{Ll}/gu) ?? [];
}

export function isPolish(text: string): boolean {
  const words = wordsOf(text);
  const polish = words.filter((word) => POLISH_WORD.test(word) || POLISH_SPELLING.test(word));
  return INSTRUCTION_VERB.test(text) || polish.length >= (words.length <= 3 ? 1 : 2);
}

export function endsSentence(text: string): boolean {
  return /[.?!…]["”')*]{0,3}$/.test(text);
}

export function startsLowercase(text: string): boolean {
  return /^\p{Ll}/u.test(text);
}

/** A web or mail address starts in lower case even where a sentence would not. */
export function isAddress(text: string): boolean {
  return /^[\w-]+[.@]\w{2}/.test(text);
}

export function isCapitals(text: string): boolean {
  return /\p{Lu}{2}/u.test(text) && !/[\p{Ll}_]/u.test(text);
}

/** Joins the lines of one paragraph. */
export function joinLines(lines: string[]): string {
  return lines.reduce((text, line) => {
    const touches = text === '' || /\p{L}-$/u.test(text) || /^[.,?!;]/.test(line);
    return touches ? text + line : `${text} ${line}`;
  }, '');
}
