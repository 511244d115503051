import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

function announceMessage(message: string): void {
  if (Platform.OS === 'ios') {
    // Without `queue`, of several field errors only the last would be heard.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

/** Has the screen reader speak `message` on mount and whenever it changes. */
export function useSpokenMessage(message: string | undefined): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}

/** Has the screen reader speak each later value of `text`. iOS, and any Text, ignore `aria-live`. */
export function useSpokenChange(text: string): void {
  const previousText = useRef(text);
  useEffect(() => {
    if (text !== previousText.current) announceMessage(text);
    previousText.current = text;
  }, [text]);
}
