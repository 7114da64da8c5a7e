export const MAX_NICKNAME = 12;

export type NicknameFault = 'blank' | 'long' | 'taken';

/** Hermes has no Intl.Segmenter. This matches a flag, or a sign with all that is joined to it. */
const CHARACTER =
  /\p{Regional_Indicator}{2}|\P{Default_Ignorable_Code_Point}(?:\u200d\p{Extended_Pictographic}|[\p{M}\p{Emoji_Modifier}\u200c\u200d\u{e0020}-\u{e007f}])*/gu;

/** The characters that a person sees, without invisible ones or spaces at the ends. */
export function charactersOf(typed: string): string[] {
  const visible = (typed.normalize('NFC').match(CHARACTER) ?? []).join('');
  return (
    visible
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim()
      .match(CHARACTER) ?? []
  );
}

export function nicknameFrom(typed: string): string {
  return charactersOf(typed).join('');
}

/** Two players with one name could not tell whose turn it is, or who won. */
export function nicknameFault(typed: string, rival = ''): NicknameFault | undefined {
  const { length } = charactersOf(typed);
  if (length === 0) return 'blank';
  if (length > MAX_NICKNAME) return 'long';
  const same = nicknameFrom(typed).toLowerCase() === nicknameFrom(rival).toLowerCase();
  return same ? 'taken' : undefined;
}
