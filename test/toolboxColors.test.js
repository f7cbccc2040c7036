import {MAX_PLAYERS} from '@tablemoot/rules/lineup';
import {playerColors, stageColors} from '../src/themeToolbox';

const channelsOf = hex => hex.match(/\w\w/g).map(pair => parseInt(pair, 16));

function luminanceOf(hex) {
  const [red, green, blue] = channelsOf(hex)
    .map(channel => channel / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrastOf(...pair) {
  const levels = pair.map(hex => luminanceOf(hex) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

test('every seat has a colour that stands apart, shows on the stage and carries its number', () => {
  expect(new Set(playerColors.map(({name}) => name)).size).toBe(MAX_PLAYERS);
  playerColors.forEach(({fill, text}, index) => {
    expect(contrastOf(fill, text)).toBeGreaterThanOrEqual(4.5);
    expect(contrastOf(fill, stageColors.ground)).toBeGreaterThanOrEqual(3);
    for (const other of playerColors.slice(0, index)) {
      const gaps = channelsOf(other.fill).map(
        (channel, at) => channel - channelsOf(fill)[at],
      );
      expect(Math.hypot(...gaps)).toBeGreaterThan(45);
    }
  });
});
