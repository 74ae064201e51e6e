import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a screen reader say each new text, and draws nothing. */
export function Announcement({ text }: { text: string }): ReactElement | null {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return null;
}
