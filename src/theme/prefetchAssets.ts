/** A phone has every picture and font from the start. */
export const prefetchAssets = () => undefined;
