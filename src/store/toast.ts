import { create } from 'zustand';

interface Toast {
  message: string;
  tone: 'success' | 'error';
}

interface ToastState {
  toast: Toast | null;
  /** In mount order. Only the last host, which is the topmost, shows the toast. */
  hostIds: string[];
}

export const useToastStore = create<ToastState>(() => ({ toast: null, hostIds: [] }));

/** Replaces the visible toast, if any. */
export function showToast(message: string, tone: Toast['tone'] = 'success'): void {
  useToastStore.setState({ toast: { message, tone } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Returns the function that unregisters the host. */
export function registerToastHost(hostId: string): () => void {
  useToastStore.setState((state) => ({ hostIds: [...state.hostIds, hostId] }));
  return () => useToastStore.setState((state) => ({ hostIds: state.hostIds.filter((id) => id !== hostId) }));
}
