import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {useSurface} from '../context/SurfaceContext';
import {radii} from '../theme';
import Card from './Card';
import Column from './Column';
import Row from './Row';

/** Pulsing cards shaped like the content. `lines` adds body lines under the heading. */
export default function Skeleton({count = 3, lines = 0}) {
  const fill = {backgroundColor: useSurface().tint};
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.5, {duration: 800}), -1, true)),
    [opacity],
  );
  const pulse = useAnimatedStyle(() => ({opacity: opacity.get()}));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.list, pulse]}>
      {Array.from({length: count}, (_, card) => (
        <Card key={card}>
          <Row>
            <View style={[styles.disc, fill]} />
            <Column fill gap="sm">
              <View style={[styles.line, fill]} />
              <View style={[styles.line, styles.short, fill]} />
            </Column>
          </Row>
          {Array.from({length: lines}, (__, line) => (
            <View key={line} style={[styles.line, styles.thick, fill]} />
          ))}
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: {gap: 12},
  disc: {width: 44, height: 44, borderRadius: radii.pill},
  line: {height: 14, borderRadius: radii.pill},
  short: {width: '55%'},
  thick: {height: 26},
});
