import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import MinusIcon from 'react-native-heroicons/outline/MinusIcon';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import Column from '../../../src/components/Column';
import IconButton from '../../../src/components/IconButton';
import MapMarker from '../../../src/components/MapMarker';
import Touchable from '../../../src/components/Touchable';
import {SurfaceContext} from '../../../src/context/SurfaceContext';
import {colors, shadows, spacing} from '../../../src/theme';
import Ground from './Ground';
import Pin from './Pin';
import {frame, pan, project, zoom} from './projection';

// The user's panning and zooming last until the caller frames something else.
function useCamera({lat, lon}, radiusKm, size) {
  const framing = [lat, lon, radiusKm].join();
  const [moved, setMoved] = useState(null);
  if (moved && moved.framing !== framing) setMoved(null);
  const framed = frame({lat, lon}, radiusKm, size);
  return [
    moved?.camera ?? framed,
    change =>
      setMoved(last => ({framing, camera: change(last?.camera ?? framed)})),
  ];
}

function Viewport({
  width,
  height,
  center,
  radiusKm = 1,
  markers = [],
  onMarkerPress,
  pin,
  onPinChange,
  area,
  interactive,
  coveredBelow = 0,
}) {
  const openHeight = Math.max(height - coveredBelow, height / 3);
  const [camera, move] = useCamera(center, radiusKm, {
    width,
    height: openHeight,
  });
  const middle = {left: width / 2, top: openHeight / 2};
  const projection = project(camera, middle);
  const zoomBy = (factor, left = middle.left, top = middle.top) =>
    move(from => zoom(from, factor, left - middle.left, top - middle.top));
  const dropPin =
    onPinChange && (pixel => onPinChange(projection.toPosition(pixel)));

  const gesture = Gesture.Race(
    Gesture.Simultaneous(
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(4)
        .onChange(drag => move(from => pan(from, drag.changeX, drag.changeY))),
      Gesture.Pinch()
        .runOnJS(true)
        .onChange(pinch =>
          zoomBy(pinch.scaleChange, pinch.focalX, pinch.focalY),
        ),
    ),
    Gesture.Tap()
      .runOnJS(true)
      .maxDuration(5000)
      .onStart(tap => dropPin?.({left: tap.x, top: tap.y})),
  );
  const onWheel = ({nativeEvent: wheel}) =>
    zoomBy(2 ** (-wheel.deltaY / 300), wheel.offsetX, wheel.offsetY);

  return (
    <SurfaceContext value="light">
      <GestureDetector gesture={gesture}>
        <View style={styles.ground} onWheel={onWheel}>
          <Ground {...{projection, area, width, height}} />
        </View>
      </GestureDetector>
      {markers.map(marker => (
        <Touchable
          key={marker.id}
          role={onMarkerPress ? 'button' : 'img'}
          label={marker.label}
          onPress={() => onMarkerPress?.(marker.id)}
          style={[
            styles.marker,
            marker.selected && styles.inFront,
            projection.toPixel(marker),
          ]}>
          <MapMarker {...marker} />
        </Touchable>
      ))}
      {pin && <Pin {...projection.toPixel(pin)} onDrop={dropPin} />}
      {interactive && (
        <Column gap="sm" style={[styles.zoom, styles.inFront]}>
          <IconButton
            icon={PlusIcon}
            label="Zoom in"
            style={styles.zoomButton}
            onPress={() => zoomBy(2)}
          />
          <IconButton
            icon={MinusIcon}
            label="Zoom out"
            style={styles.zoomButton}
            onPress={() => zoomBy(1 / 2)}
          />
        </Column>
      )}
    </SurfaceContext>
  );
}

/** The browser's twin of src/device/MapView.jsx. It fetches no tiles. */
export default function MapView({label, style, interactive = true, ...props}) {
  const [size, setSize] = useState(null);
  // A screen behind another measures nothing, and its map must not start over.
  const measure = ({nativeEvent: {layout}}) =>
    layout.height > 0 && setSize({width: layout.width, height: layout.height});
  return (
    <View
      role="group"
      aria-label={label}
      onLayout={measure}
      style={[styles.frame, style]}>
      {size && <Viewport {...size} interactive={interactive} {...props} />}
      {!interactive && (
        <View style={[StyleSheet.absoluteFill, styles.inFront]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {overflow: 'clip'},
  ground: {position: 'absolute', inset: 0, cursor: 'grab'},
  marker: {position: 'absolute', margin: -22},
  inFront: {zIndex: 1},
  zoom: {position: 'absolute', top: spacing.sm, right: spacing.sm},
  zoomButton: {backgroundColor: colors.white, boxShadow: shadows.card},
});
