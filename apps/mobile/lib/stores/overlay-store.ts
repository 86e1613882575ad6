import { create } from 'zustand';
import type { IconName } from '../theme/icons';
import type { Tone } from '../theme/tokens';

export interface Toast {
  title: string;
  body?: string;
  tone: Tone;
  icon: IconName;
  onPress?: () => void;
}

export interface SheetOption {
  label: string;
  description?: string;
  icon?: IconName;
  selected?: boolean;
  destructive?: boolean;
  /** Runs after the sheet has closed. A failure is shown as a toast. */
  onPress: () => unknown;
}

export interface OptionSheet {
  title: string;
  options: SheetOption[];
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** True unless said otherwise: confirming is impossible while offline. */
  needsServer?: boolean;
  /** The dialog stays open until this settles, and shows why it failed. */
  onConfirm: () => unknown;
}

interface OverlayState {
  toast: Toast | null;
  sheet: OptionSheet | null;
  confirmation: Confirmation | null;
}

export const useOverlayStore = create<OverlayState>(() => ({
  toast: null,
  sheet: null,
  confirmation: null,
}));

export const showToast = (toast: Toast): void => useOverlayStore.setState({ toast });
export const showSuccess = (title: string): void =>
  showToast({ title, tone: 'good', icon: 'check' });
export const showOptions = (sheet: OptionSheet): void => useOverlayStore.setState({ sheet });
export const askToConfirm = (confirmation: Confirmation): void =>
  useOverlayStore.setState({ confirmation });
