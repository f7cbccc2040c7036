import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {createContext, use, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';

const OpenCountContext = createContext(null);

export function SheetProvider({children}) {
  return (
    <OpenCountContext value={useState(0)}>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
    </OpenCountContext>
  );
}

export function useCountedAsOpen(isOpen) {
  const [, setCount] = use(OpenCountContext);
  useEffect(() => {
    if (!isOpen) return;
    setCount(count => count + 1);
    return () => setCount(count => count - 1);
  }, [isOpen, setCount]);
}

/** Keeps VoiceOver off the screen behind a sheet, until the last one starts to close. */
export default function SheetLayer({children}) {
  const [count] = use(OpenCountContext);
  return (
    <View
      accessibilityViewIsModal={count > 0}
      collapsable={false}
      style={[StyleSheet.absoluteFill, styles.layer]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {pointerEvents: 'box-none'},
});
