import { useInsertionEffect, useRef, useState } from 'react';

/** A handler that keeps its identity and always runs the latest version, so its control is not redrawn. */
export function useStableCallback(handler: () => void): () => void {
  const latest = useRef(handler);
  useInsertionEffect(() => {
    latest.current = handler;
  });
  const [steady] = useState(() => () => latest.current());
  return steady;
}
