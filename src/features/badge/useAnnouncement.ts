import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a phone's screen reader say the sentence whenever the word changes. */
export function useAnnouncement(word: string | undefined, sentence: string): void {
  const told = useRef<string>(undefined);
  useEffect(() => {
    if (word === undefined || word === told.current) return;
    told.current = word;
    AccessibilityInfo.announceForAccessibility(sentence);
  }, [word, sentence]);
}
