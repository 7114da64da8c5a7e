import { choiceItems, faultsIn, type Rule } from './rule';

const QUOTATION = /„[^”]{2,}”/g;
const ORDINAL = '(?:pierwsz|drug|trzec|czwart|ostatni|środkow)\\p{L}*';
const ENDS = '(?![\\p{L}\\p{N}])';

/** "A" is also a Polish word, so it counts only where it cannot be opening a sentence. */
const LETTER = new RegExp(
  `(?<![\\p{L}\\p{N}°'-])[B-F]${ENDS}|(?<=\\p{L} „?|\\()A${ENDS}|^A(?= (?:to|jest) )`,
  'u',
);
const IN_OPTION = /\b(?:[Aa]ll|[Nn]one|[Bb]oth) of the above\b|\b[A-F] (?:and|or) [A-F]\b/;

function position(nouns: string): RegExp {
  const noun = `(?:${nouns})\\p{L}*`;
  return new RegExp(`${ORDINAL} (?:z )?${noun}|${noun} (?:${ORDINAL}|(?:nr )?\\d${ENDS})`, 'iu');
}

const OPTION_POSITION = position('opcj|odpowied|wariant|reakcj');
const TEXT_POSITION = position('tekst|tekśc|opcj');

/** Review shuffles the options, so nothing may depend on where one stands. */
export const optionLetter: Rule = (material) =>
  faultsIn(choiceItems(material), ({ form, explanation = '', options }) => {
    const unquoted = explanation.replace(QUOTATION, '„…”');
    const found = [
      LETTER.exec(unquoted),
      (form === 'match-texts' ? TEXT_POSITION : OPTION_POSITION).exec(unquoted),
      ...options.map((option) => IN_OPTION.exec(option)),
    ];
    return found.map(
      (match) =>
        match !== null && `"${match[0]}" names a letter or position; quote the words instead`,
    );
  });
