import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader speak the text when it appears or changes. */
export function useAnnouncement(text: string | undefined, { onlyChanges = false } = {}): void {
  const spoken = useRef(onlyChanges ? text : undefined);
  useEffect(() => {
    if (text && text !== spoken.current) {
      AccessibilityInfo.announceForAccessibility(text);
    }
    spoken.current = text;
  }, [text]);
}
