import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has TalkBack or VoiceOver speak a text, without cutting off the one before it. A browser has no
 * such call, and needs a live region.
 */
export const announce = (text: string) =>
  AccessibilityInfo.announceForAccessibilityWithOptions?.(text, { queue: true });

/** Announces a text each time that it changes. */
export function useAnnouncement(text: string | undefined) {
  useEffect(() => {
    if (text) announce(text);
  }, [text]);
}
