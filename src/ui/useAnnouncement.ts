import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a phone's screen reader speak when `news` appears or changes. A role of "alert" does that only in a browser. */
export function useAnnouncement(news: string | undefined, sentence = news): void {
  const told = useRef<string>(undefined);
  useEffect(() => {
    if (sentence !== undefined && news !== undefined && news !== told.current) {
      AccessibilityInfo.announceForAccessibility(sentence);
    }
    told.current = news;
  }, [news, sentence]);
}
