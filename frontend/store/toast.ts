import { create } from 'zustand';
import type { IconName } from '../components/kit/Icon';

interface Toast {
  text: string;
  tone?: 'green' | 'amber' | 'error';
  icon?: IconName;
  action?: { title: string; onPress: () => void };
}

export const useToast = create<{ toast: (Toast & { id: number }) | null }>(() => ({ toast: null }));

/** Replaces the toast that is showing. */
export function showToast(toast: Toast): void {
  useToast.setState((shown) => ({ toast: { ...toast, id: (shown.toast?.id ?? 0) + 1 } }));
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}
