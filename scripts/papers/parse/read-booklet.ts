import type { Passage } from '@/types/content';

import { exerciseId, type ItemKey, type PaperKey, type TaskKey } from '../catalogue';
import type { PackedPaper } from '../pack';
import { checkReading } from './check-reading';
import { cleanLines } from './clean-lines';
import { readDialogue } from './dialogues';
import { findTask } from './find-task';
import { readCloze, readListeningNotes, readPolishGaps, readSharedOptions } from './gapped-texts';
import { readMatchTexts } from './match-texts';
import { KeyMismatch, Unreadable, type ItemReader, type Reading } from './printed-task';
import {
  readListeningChoice,
  readListeningOptions,
  readShortText,
  readSituation,
} from './questions';
import { readCuedSentence, readKeyword } from './sentences';

const READERS: Record<TaskKey['form'], ItemReader> = {
  'listening-choice': readListeningChoice,
  'listening-match': readListeningOptions,
  'listening-reaction': readListeningOptions,
  'listening-gaps': readListeningNotes,
  situation: readSituation,
  'dialogue-word': readDialogue,
  'dialogue-open': readDialogue,
  'dialogue-translation': readDialogue,
  'short-text': readShortText,
  'missing-sentences': readSharedOptions,
  'match-texts': readMatchTexts,
  'polish-gaps': readPolishGaps,
  'word-bank': readSharedOptions,
  cloze: readCloze,
  brackets: readCuedSentence,
  keyword: readKeyword,
  translation: readCuedSentence,
};

export const NOT_CHECKED = 'in the PDF, and has not been checked';

export interface HeldItem {
  label: string;
  reason: string;
}

export interface BookletWording extends Pick<PackedPaper, 'wording' | 'passages'> {
  /** The items that stay answer sheets. */
  held: HeldItem[];
  /** How many of them read well but contradict the key. */
  contradictions: number;
}

function readItem(lines: string[], task: TaskKey, item: ItemKey, isChecked: boolean): Reading {
  if (item.layout === 'pictures') throw new Unreadable('its options are pictures');
  if (item.layout && !isChecked) {
    const layout = item.layout === 'side-by-side' ? 'stands side by side' : 'is partly a picture';
    throw new Unreadable(`its text ${layout} ${NOT_CHECKED}`);
  }
  const reading = READERS[task.form](findTask(lines, task), item);
  checkReading(task, reading);

  // A tab anywhere in the wording is where two columns met.
  return JSON.parse(JSON.stringify(reading), (_, value: unknown) => {
    if (typeof value !== 'string' || !value.includes('\t')) return value;
    if (isChecked) return value.replaceAll('\t', ' ');
    throw new Unreadable(`its text stands side by side ${NOT_CHECKED}`);
  });
}

/** Reads every item of a paper from its booklet's text: right, or not at all. */
export function readBooklet(text: string, paper: PaperKey, isChecked: boolean): BookletWording {
  const lines = cleanLines(text);
  const wording: BookletWording['wording'] = {};
  const passages = new Map<string, Passage>();
  const held: HeldItem[] = [];
  let contradictions = 0;

  for (const task of paper.tasks) {
    for (const item of task.items) {
      try {
        const { wording: own, passage } = readItem(lines, task, item, isChecked);
        const owner = task.form === 'short-text' ? item.label : String(task.number);
        const id = `${exerciseId(paper.id, owner)}-text`;
        if (passage) passages.set(id, { id, ...passage });
        wording[item.label] = passage ? { ...own, passageId: id } : own;
      } catch (error) {
        if (!(error instanceof Unreadable)) throw error;
        if (error instanceof KeyMismatch) contradictions++;
        held.push({ label: item.label, reason: error.message });
      }
    }
  }
  return { wording, passages: [...passages.values()], held, contradictions };
}
