import { create } from 'zustand';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  /** Confirming loses something. */
  destructive?: boolean;
}

interface ConfirmState {
  open?: Question & { answer: (confirmed: boolean) => void };
}

export const useConfirmStore = create<ConfirmState>(() => ({}));

/** Shows the app's one confirmation dialog. React Native's Alert does nothing on the web. */
export function askToConfirm(question: Question): Promise<boolean> {
  useConfirmStore.getState().open?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useConfirmStore.setState({ open: undefined });
      resolve(confirmed);
    };
    useConfirmStore.setState({ open: { ...question, answer } });
  });
}
