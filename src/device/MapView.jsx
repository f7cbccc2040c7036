import {useEffect, useRef, useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import MapIcon from 'react-native-heroicons/outline/MapIcon';
import NativeMap, {Circle, Marker, PROVIDER_GOOGLE} from 'react-native-maps';
import Column from '../components/Column';
import MapMarker from '../components/MapMarker';
import Text from '../components/Text';
import {colors, mapColors, spacing} from '../theme';
import {hasMapsKey} from './mapsKey';

const KM_PER_DEGREE = 111.2;
const MARGIN = 1.1;
const MIDDLE = {x: 0.5, y: 0.5};
const MARKER_DRAWN_AFTER_MS = 500;

const toCoordinate = ({lat, lon}) => ({latitude: lat, longitude: lon});

function regionAround(lat, lon, radiusKm) {
  const latitudeDelta = (2 * radiusKm * MARGIN) / KM_PER_DEGREE;
  return {
    ...toCoordinate({lat, lon}),
    latitudeDelta,
    longitudeDelta: Math.min(
      latitudeDelta / Math.cos((lat * Math.PI) / 180),
      180,
    ),
  };
}

function EventMarker({marker, onPress}) {
  // Google's map copies a marker's view on every frame until told to stop.
  const look = [marker.color, marker.count, marker.selected].join();
  const [drawnLook, setDrawnLook] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setDrawnLook(look), MARKER_DRAWN_AFTER_MS);
    return () => clearTimeout(timer);
  }, [look]);

  return (
    <Marker
      coordinate={toCoordinate(marker)}
      anchor={MIDDLE}
      accessibilityLabel={marker.label}
      zIndex={marker.selected ? 1 : 0}
      tracksViewChanges={drawnLook !== look}
      stopPropagation
      onPress={() => onPress?.(marker.id)}>
      <MapMarker {...marker} />
    </Marker>
  );
}

function LiveMap({
  center: {lat, lon},
  radiusKm = 1,
  markers = [],
  onMarkerPress,
  pin,
  onPinChange,
  area,
  interactive = true,
  coveredBelow = 0,
  label,
  style,
}) {
  const map = useRef(null);
  const [isReady, setReady] = useState(false);
  useEffect(() => {
    if (isReady) map.current.animateToRegion(regionAround(lat, lon, radiusKm));
  }, [isReady, lat, lon, radiusKm]);

  const movePin = ({nativeEvent: {coordinate}}) =>
    onPinChange?.({lat: coordinate.latitude, lon: coordinate.longitude});

  return (
    <View style={[styles.frame, !interactive && styles.still, style]}>
      <NativeMap
        ref={map}
        provider={hasMapsKey() ? PROVIDER_GOOGLE : undefined}
        accessibilityLabel={label}
        style={StyleSheet.absoluteFill}
        initialRegion={regionAround(lat, lon, radiusKm)}
        mapPadding={{top: 0, right: 0, bottom: coveredBelow, left: 0}}
        userInterfaceStyle="light"
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setReady(true)}
        onPress={movePin}
        onPoiClick={movePin}>
        {area && (
          <Circle
            center={toCoordinate(area)}
            radius={area.radiusKm * 1000}
            fillColor={mapColors.areaFill}
            strokeColor={mapColors.areaEdge}
          />
        )}
        {isReady &&
          markers.map(marker => (
            <EventMarker
              key={marker.id}
              marker={marker}
              onPress={onMarkerPress}
            />
          ))}
        {pin && (
          <Marker
            coordinate={toCoordinate(pin)}
            draggable={Boolean(onPinChange)}
            stopPropagation
            onDragEnd={movePin}
          />
        )}
      </NativeMap>
    </View>
  );
}

function MissingMap({style}) {
  return (
    <Column centred gap="sm" style={[styles.frame, styles.missing, style]}>
      <MapIcon size={28} color={colors.quiet} />
      <Text variant="small" color={colors.quiet} align="center">
        Maps are not available in this build of the app.
      </Text>
    </Column>
  );
}

/**
 * Frames `radiusKm` around `center`, and again whenever either changes.
 * - `markers` are `{id, lat, lon, color, label, icon?, count?, selected?}`.
 * - `pin` is one exact spot; with `onPinChange`, a drag or a tap moves it.
 * - `area` is a shaded circle, `{lat, lon, radiusKm}`.
 * - `coveredBelow` is the height at its foot that other views hide.
 */
export default function MapView(props) {
  // Google's map stops the app when it has no key. iOS has its own to fall back on.
  return hasMapsKey() || Platform.OS === 'ios' ? (
    <LiveMap {...props} />
  ) : (
    <MissingMap {...props} />
  );
}

const styles = StyleSheet.create({
  frame: {overflow: 'hidden', backgroundColor: colors.navyTint},
  still: {pointerEvents: 'none'},
  missing: {padding: spacing.md},
});
