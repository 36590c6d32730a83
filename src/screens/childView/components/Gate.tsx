import { useGateLock } from '../hooks/useGateLock';
import { GateSheet } from './GateSheet';

/** Stays mounted, so that a lock counts down while the question is closed. */
export function Gate({ visible, onClose }: { visible: boolean; onClose: () => void }) {
  const secondsLocked = useGateLock();
  return visible ? <GateSheet secondsLocked={secondsLocked} onClose={onClose} /> : null;
}
