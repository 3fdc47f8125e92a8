import { createState, type ReadonlyState } from '@/stores/state';

export type PanelName = 'menu' | 'subtitles' | 'audio' | 'abRepeat' | 'sleepTimer' | 'equalizer' | 'info';

export interface PanelState {
  /** Kept after closing, for the exit animation. */
  name: PanelName;
  isOpen: boolean;
  isOpenedFromMenu: boolean;
}

/** What the full-screen player shows over the picture. */
export interface ControlsStore {
  isVisible$: ReadonlyState<boolean>;
  /** Grows with every interaction, which restarts the auto-hide timeout. */
  interactionCount$: ReadonlyState<number>;
  /** True while a finger drags a control, which suspends auto-hide. */
  isDragging$: ReadonlyState<boolean>;
  /** True once a screen reader has asked for the controls, which turns auto-hide off. */
  isPinned$: ReadonlyState<boolean>;
  isLocked$: ReadonlyState<boolean>;
  isRemainingTimeShown$: ReadonlyState<boolean>;
  panel$: ReadonlyState<PanelState>;
  show(): void;
  hide(): void;
  pin(): void;
  toggleVisibility(): void;
  setDragging(isDragging: boolean): void;
  setLocked(isLocked: boolean): void;
  toggleRemainingTime(): void;
  openPanel(name: PanelName): void;
  closePanel(): void;
  reset(): void;
}

export function createControlsStore(): ControlsStore {
  const isVisible$ = createState(true);
  const interactionCount$ = createState(0);
  const isDragging$ = createState(false);
  const isPinned$ = createState(false);
  const isLocked$ = createState(false);
  const isRemainingTimeShown$ = createState(false);
  const panel$ = createState<PanelState>({ name: 'menu', isOpen: false, isOpenedFromMenu: false });
  const hide = (): void => void isVisible$.set(false);

  function show(): void {
    isVisible$.set(true);
    interactionCount$.set((count) => count + 1);
  }

  function closePanel(): void {
    if (!panel$.peek().isOpen) return;
    panel$.set({ ...panel$.peek(), isOpen: false });
    show();
  }

  return {
    isVisible$,
    interactionCount$,
    isDragging$,
    isPinned$,
    isLocked$,
    isRemainingTimeShown$,
    panel$,
    show,
    hide,
    closePanel,
    toggleVisibility: () => (isVisible$.peek() ? hide() : show()),
    setDragging: (isDragging) => void isDragging$.set(isDragging),
    toggleRemainingTime: () => void isRemainingTimeShown$.set((isShown) => !isShown),

    pin() {
      isPinned$.set(true);
      show();
    },

    setLocked(isLocked) {
      isLocked$.set(isLocked);
      show();
    },

    openPanel(name) {
      const panel = panel$.peek();
      panel$.set({ name, isOpen: true, isOpenedFromMenu: panel.isOpen && panel.name === 'menu' });
    },

    reset() {
      closePanel();
      isDragging$.set(false);
      isLocked$.set(false);
      show();
    },
  };
}
