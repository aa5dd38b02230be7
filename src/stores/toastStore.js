import { createStore } from 'zustand/vanilla';

export function createToastStore() {
  return createStore((setState) => ({
    toast: null,
    showToast: (text) => setState({ toast: { text } }),
    hideToast: () => setState({ toast: null }),
  }));
}
