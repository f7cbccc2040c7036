import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';

export function useIsTyping() {
  const [isTyping, setTyping] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setTyping(true)),
      Keyboard.addListener('keyboardDidHide', () => setTyping(false)),
    ];
    return () => listeners.forEach(listener => listener.remove());
  }, []);
  return isTyping;
}
