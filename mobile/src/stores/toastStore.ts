import { create } from 'zustand';

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** A sheet covers the toast on iOS, so a sheet shows its messages inline instead. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
