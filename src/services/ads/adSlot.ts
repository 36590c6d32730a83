import type { ComponentType } from 'react';

export interface AdSlot {
  /** Drawn over the banner's placeholder. It is mounted only where an ad may show. */
  Creative: ComponentType;
}

export const emptyAdSlot: AdSlot = { Creative: () => null };
