import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Tells a screen reader each new `message`. iOS has no live regions to do it. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
