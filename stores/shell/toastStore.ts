import { createStore, type StoreApi } from "zustand/vanilla";

export interface ToastMessage {
  text: string;
  tone?: "success" | "info" | "error";
  action?: { label: string; onPress: () => void };
}

export interface ToastStore extends StoreApi<{ message: ToastMessage | null }> {
  showToast(message: ToastMessage): void;
}

export function createToastStore(): ToastStore {
  const store = createStore<{ message: ToastMessage | null }>(() => ({ message: null }));
  return { ...store, showToast: (message) => store.setState({ message }) };
}
