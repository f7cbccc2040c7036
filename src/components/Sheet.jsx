import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {useCallback, useEffect, useRef, useState} from 'react';
import {BackHandler, Keyboard, Platform, StyleSheet, View} from 'react-native';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SheetContext} from '../context/SheetContext';
import {SurfaceContext} from '../context/SurfaceContext';
import {radii, spacing, surfaces} from '../theme';
import IconButton from './IconButton';
import Row from './Row';
import SheetLayer, {useCountedAsOpen} from './SheetLayer';
import Text from './Text';

const FULL_HEIGHT = ['100%'];

const Backdrop = props => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    accessibilityLabel="Dismiss"
  />
);
const Ground = ({style}) => <View style={[style, styles.ground]} />;

function TitleBar({title, surface, onClose}) {
  return (
    <SurfaceContext value={surface}>
      <Row spread style={styles.titleBar}>
        <Text
          role="heading"
          variant="title"
          numberOfLines={2}
          style={styles.title}>
          {title}
        </Text>
        <IconButton icon={XMarkIcon} label="Close" onPress={onClose} />
      </Row>
    </SurfaceContext>
  );
}

function OpenSheet({
  visible,
  onDismiss,
  title,
  surface = 'light',
  tall,
  ownGestures,
  children,
}) {
  const sheet = useRef(null);
  const insets = useSafeAreaInsets();
  const [phase, setPhase] = useState('opening');
  useCountedAsOpen(visible);

  useEffect(() => {
    Keyboard.dismiss();
    if (visible) sheet.current.present();
    else sheet.current.dismiss();
  }, [visible]);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      sheet.current.dismiss();
      return true;
    });
    return back.remove;
  }, []);

  // As the handle, it stays in place and drags the sheet while the content scrolls.
  const Handle = useCallback(
    () => (
      <TitleBar {...{title, surface}} onClose={() => sheet.current.dismiss()} />
    ),
    [surface, title],
  );

  return (
    <BottomSheetModal
      ref={sheet}
      onChange={() => setPhase('open')}
      onDismiss={onDismiss}
      // Otherwise iOS reads the whole sheet as one element.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + spacing.md}
      snapPoints={tall ? FULL_HEIGHT : undefined}
      enableDynamicSizing={!tall}
      // Dragging a map, slider or wheel must not drag the sheet.
      enableContentPanningGesture={!ownGestures}
      keyboardBlurBehavior="restore"
      containerComponent={SheetLayer}
      handleComponent={Handle}
      backdropComponent={Backdrop}
      backgroundComponent={Ground}
      backgroundStyle={{backgroundColor: surfaces[surface].page}}>
      <SurfaceContext value={surface}>
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            role="dialog"
            aria-label={title}
            style={[
              styles.content,
              {paddingBottom: insets.bottom + spacing.md},
            ]}>
            <SheetContext value={phase}>{children}</SheetContext>
          </View>
        </BottomSheetScrollView>
      </SurfaceContext>
    </BottomSheetModal>
  );
}

/**
 * A sheet as high as its content, or `tall` for a search. Its children are
 * drawn at the app's root, so they do not see the screen's route or contexts.
 */
export default function Sheet({onClose, ...props}) {
  // Each opening mounts afresh, and stays mounted until it has slid away.
  const [{opening, wasVisible, isGone}, setState] = useState({
    opening: 0,
    wasVisible: false,
    isGone: true,
  });
  if (Boolean(props.visible) !== wasVisible) {
    setState(
      props.visible
        ? {opening: opening + 1, wasVisible: true, isGone: false}
        : {opening, wasVisible: false, isGone},
    );
  }
  const shown = useRef(null);
  useEffect(() => {
    shown.current = props.visible ? opening : null;
  });

  function onDismiss() {
    setState(state =>
      state.opening === opening ? {...state, isGone: true} : state,
    );
    if (shown.current === opening) onClose();
  }

  return isGone ? null : (
    <OpenSheet key={opening} onDismiss={onDismiss} {...props} />
  );
}

const styles = StyleSheet.create({
  ground: {
    borderTopLeftRadius: radii.header,
    borderTopRightRadius: radii.header,
    pointerEvents: 'none',
  },
  titleBar: {padding: spacing.md, paddingBottom: spacing.sm},
  content: {gap: spacing.md, padding: spacing.md, paddingTop: spacing.sm},
  title: {flexShrink: 1, marginLeft: spacing.xs},
});
