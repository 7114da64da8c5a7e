import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { createStore, type StoreApi } from 'zustand';
import type { EssayDraft } from '@/domain/rows/essay';
import type { Tables } from '@/domain/rows/tables';
import {
  canKeepDraft,
  draftOf,
  keepDraft,
  lastSaved,
  refusalToSave,
  saveEssay,
  type EssayPlace,
  type SaveRefusal,
} from '@/domain/writing/essays';
import { now } from '@/services/clock';
import { commit, useProgressStore } from '@/store/progress-store';

interface EssayState {
  work: EssayDraft;
  /** False while the latest edits are only on the screen, because the drafts have no room. */
  kept: boolean;
  refusal?: SaveRefusal;
}

export interface OpenEssay {
  place: EssayPlace;
  /** A store of its own, so that a keystroke redraws only the field. */
  state: StoreApi<EssayState>;
  edit: (edits: Partial<EssayDraft>) => void;
  discardDraft: () => void;
  /** Returns whether it was saved. */
  save: () => boolean;
}

const stored = (): Tables => useProgressStore.getState().tables;

function openEssay(place: EssayPlace): OpenEssay {
  const state = createStore<EssayState>(() => ({
    work: draftOf(stored(), place) ?? lastSaved(stored(), place),
    kept: true,
  }));
  const edit = (edits: Partial<EssayDraft>): void => {
    const work = { ...state.getState().work, ...edits };
    state.setState({ work, kept: canKeepDraft(stored(), place, work), refusal: undefined });
    commit(keepDraft(place, work));
  };
  const save = (): boolean => {
    const { work } = state.getState();
    const refusal = refusalToSave(stored(), place, work, now());
    state.setState({ refusal });
    commit(saveEssay(place, work));
    return refusal === undefined;
  };
  return { place, state, edit, save, discardDraft: () => edit(lastSaved(stored(), place)) };
}

/** The essay being written. Each edit is stored as a draft at once, so a kill loses nothing. */
export function useEssay(topicId: string, essayId?: string): OpenEssay {
  const [essay] = useState(() => openEssay({ topicId, essayId: essayId ?? randomUUID() }));
  return essay;
}
