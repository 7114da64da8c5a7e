import { inOrder, type Rule } from '../change';
import type { Essay, EssayDraft } from '../rows/essay';
import type { Tables } from '../rows/tables';
import { earnXp, XP } from '../xp';
import { countEssayWords } from './word-count';

/** Drawn from the exam's criteria. Ticks are stored by position, so the order is permanent. */
export const CHECKLIST = [
  'covered',
  'developed',
  'length',
  'form',
  'linked',
  'varied',
  'grammar',
  'spelling',
] as const;

/** Start-up reads the whole table, and a browser has about 5 MB for everything. */
export const MAX_TABLE_BYTES = 1_500_000;

export const BLANK_ESSAY: EssayDraft = { text: '', checklistTicks: [] };

/** A new essay has its id before it is saved, so that saving it twice makes one essay. */
export interface EssayPlace {
  essayId: string;
  topicId: string;
}

export type SaveRefusal = 'blank' | 'essaysFull';

function fits(table: object): boolean {
  return new TextEncoder().encode(JSON.stringify(table)).length < MAX_TABLE_BYTES;
}

function isSame(one: EssayDraft, other: EssayDraft): boolean {
  return (
    one.text === other.text &&
    CHECKLIST.every((_, index) => !one.checklistTicks[index] === !other.checklistTicks[index])
  );
}

function draftKey({ essays }: Tables, { essayId, topicId }: EssayPlace): string {
  return essays[essayId] ? essayId : topicId;
}

export function lastSaved({ essays }: Tables, { essayId }: EssayPlace): EssayDraft {
  const { text, checklistTicks } = essays[essayId] ?? BLANK_ESSAY;
  return { text, checklistTicks };
}

export function draftOf(tables: Tables, place: EssayPlace): EssayDraft | undefined {
  return tables.essayDrafts[draftKey(tables, place)];
}

export function canKeepDraft(tables: Tables, place: EssayPlace, work: EssayDraft): boolean {
  return (
    isSame(work, lastSaved(tables, place)) ||
    fits({ ...tables.essayDrafts, [draftKey(tables, place)]: work })
  );
}

/** Work that is the same as what was last saved needs no draft, and drops any that it had. */
export function keepDraft(place: EssayPlace, work: EssayDraft): Rule {
  return (tables) => {
    const saved = lastSaved(tables, place);
    if (isSame(work, draftOf(tables, place) ?? saved)) return {};
    if (!canKeepDraft(tables, place, work)) return {};
    const draft = isSame(work, saved) ? null : work;
    return { rows: { essayDrafts: { [draftKey(tables, place)]: draft } } };
  };
}

function essayFrom(tables: Tables, place: EssayPlace, work: EssayDraft, now: Date): Essay {
  const checklistTicks = CHECKLIST.map((_, index) => work.checklistTicks[index] === true);
  return {
    topicId: place.topicId,
    text: work.text,
    wordCount: countEssayWords(work.text),
    checklistTicks,
    updatedAt: now.getTime(),
    rewarded: tables.essays[place.essayId]?.rewarded === true || checklistTicks.every(Boolean),
  };
}

export function refusalToSave(
  tables: Tables,
  place: EssayPlace,
  work: EssayDraft,
  now: Date,
): SaveRefusal | undefined {
  const essay = essayFrom(tables, place, work, now);
  if (essay.wordCount === 0) return 'blank';
  return fits({ ...tables.essays, [place.essayId]: essay }) ? undefined : 'essaysFull';
}

export function saveEssay(place: EssayPlace, work: EssayDraft): Rule {
  return (tables, now) => {
    if (refusalToSave(tables, place, work, now)) return {};
    const essay = essayFrom(tables, place, work, now);
    const earns = essay.rewarded && !tables.essays[place.essayId]?.rewarded;
    const store: Rule = () => ({
      rows: {
        essays: { [place.essayId]: essay },
        essayDrafts: { [draftKey(tables, place)]: null },
      },
    });
    return inOrder(store, earnXp(earns ? XP.essay : 0, 'essay'))(tables, now);
  };
}

export function deleteEssay(essayId: string): Rule {
  return () => ({ rows: { essays: { [essayId]: null }, essayDrafts: { [essayId]: null } } });
}
