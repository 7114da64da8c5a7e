/** A run of text, or a gap. The one gap of a stand-alone prompt is number 0. */
export type Segment = { text: string } | { gap: number };

const GAP = /(_{3,}|\[\d+\])/;

/** Splits a prompt or a passage into paragraphs, and each paragraph at its gaps. */
export function paragraphsOf(text: string): Segment[][] {
  return text
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map((line) =>
      line
        .split(GAP)
        .map((part, index) =>
          index % 2 ? { gap: Number(part.replace(/\D/g, '')) } : { text: part },
        ),
    );
}

/** How far into its paragraph a gap stands, from 0 to 1, or -1 if it is not there. */
export function gapDepth(paragraph: Segment[], gap: number): number {
  const index = paragraph.findIndex((segment) => 'gap' in segment && segment.gap === gap);
  const length = (segments: Segment[]): number =>
    segments.reduce((sum, segment) => sum + ('text' in segment ? segment.text.length : 10), 0);
  return index < 0 ? -1 : length(paragraph.slice(0, index + 1)) / length(paragraph);
}

/** The sentence around a passage's gap, with that gap as `___` and any other as an ellipsis. */
export function sentenceAround(text: string, gap: number): string {
  const marker = `[${gap}]`;
  const sentences = text.replace(/([.!?]["”']?) /g, '$1\n').split('\n');
  const index = sentences.findIndex((sentence) => sentence.includes(marker));
  const own = sentences[index] ?? '';
  // A missing sentence is best recognised by the one before it.
  const shown = own.startsWith(marker) && index > 0 ? `${sentences[index - 1]} ${own}` : own;
  return shown.replaceAll(marker, '___').replace(/\[\d+\]/g, '…');
}
