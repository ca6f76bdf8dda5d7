import type { Background } from '@wireless-printing/core/ports/background';

export const background: Background = {
  during(_title, work) {
    const confirmLeaving = (event: Event) => event.preventDefault();
    addEventListener('beforeunload', confirmLeaving);
    return work().finally(() => removeEventListener('beforeunload', confirmLeaving));
  },
};
