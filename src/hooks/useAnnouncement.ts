import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has TalkBack or VoiceOver speak a text. A browser ignores this, and needs a live region. */
export const announce = (text: string) => AccessibilityInfo.announceForAccessibility(text);

/** Announces a text each time that it changes. */
export function useAnnouncement(text: string | undefined) {
  useEffect(() => {
    if (text) announce(text);
  }, [text]);
}
