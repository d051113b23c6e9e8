import type { StoreApi } from 'zustand';

/** A zustand store for `useStore`, without `setState`: every change also goes to storage. */
export interface PersistedStore<State = unknown> extends Omit<StoreApi<State>, 'setState'> {
  /** Replaces the state with what storage holds. */
  load: () => Promise<void>;
  /** Restores the initial state in memory only. */
  reset: () => void;
}
