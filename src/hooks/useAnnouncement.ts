import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `text` through VoiceOver or TalkBack when it changes. iOS has no live regions. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
