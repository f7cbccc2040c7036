// Web Mercator. A camera is `{x, y, scale}`: its centre on a world one unit
// wide, and how many pixels wide that world is drawn.
import {EARTH_RADIUS_KM} from '@tablemoot/rules/geo';

const EQUATOR_KM = 2 * Math.PI * EARTH_RADIUS_KM;
const RADIANS = Math.PI / 180;
const SCALES = {min: 2 ** 14, max: 2 ** 26};
const MARGIN = 1.1;

const clamp = (value, min, max) => Math.max(min, Math.min(max, value));
const wrap = x => x - Math.round(x);
const parallelKm = lat => EQUATOR_KM * Math.cos(clamp(lat, -85, 85) * RADIANS);

const toWorld = ({lat, lon}) => ({
  x: lon / 360,
  y: -Math.asinh(Math.tan(clamp(lat, -85, 85) * RADIANS)) / (2 * Math.PI),
});

export const frame = (center, radiusKm, {width, height}) => ({
  ...toWorld(center),
  scale:
    (Math.min(width, height) * parallelKm(center.lat)) /
    (2 * radiusKm * MARGIN),
});

export const pan = ({x, y, scale}, right, down) => ({
  x: wrap(x - right / scale),
  y: clamp(y - down / scale, -0.5, 0.5),
  scale,
});

/** Zooms while the spot `right` and `down` of the centre stays still. */
export function zoom(camera, factor, right = 0, down = 0) {
  const scale = clamp(camera.scale * factor, SCALES.min, SCALES.max);
  return pan({...pan(camera, -right, -down), scale}, right, down);
}

/** Converts between positions and the pixels of a view centred on `middle`. */
export const project = (camera, middle) => ({
  toPixel(position) {
    const {x, y} = toWorld(position);
    return {
      left: middle.left + wrap(x - camera.x) * camera.scale,
      top: middle.top + (y - camera.y) * camera.scale,
    };
  },
  toPosition({left, top}) {
    const {x, y} = pan(camera, middle.left - left, middle.top - top);
    return {
      lat: Math.atan(Math.sinh(-2 * Math.PI * y)) / RADIANS,
      lon: x * 360,
    };
  },
  pixelsPerKm: ({lat}) => camera.scale / parallelKm(lat),
});

/** The largest of 1, 2, 5, 10, 20 and so on that is at most `limit`. */
export function roundStep(limit) {
  const power = 10 ** Math.floor(Math.log10(limit));
  return power * ([5, 2].find(step => step * power <= limit) ?? 1);
}
