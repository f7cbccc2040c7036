import {createContext, use} from 'react';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {SurfaceContext} from '../context/SurfaceContext';
import {spacing, surfaces} from '../theme';

const ClearanceContext = createContext(0);

/** Padding for scrolling content, which ends clear of whatever floats over it. */
export const useContentPadding = () => ({
  paddingHorizontal: spacing.md,
  paddingTop: spacing.md,
  paddingBottom: spacing.md + use(ClearanceContext),
});

/** The ground of every screen. `clearance` is the height covered at its foot. */
export default function Page({surface = 'light', clearance = 0, children}) {
  return (
    <SurfaceContext value={surface}>
      <ClearanceContext value={clearance}>
        {/* Android draws edge to edge, so it needs the padding as iOS does. */}
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.page, {backgroundColor: surfaces[surface].page}]}>
          {children}
        </KeyboardAvoidingView>
      </ClearanceContext>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1},
});
