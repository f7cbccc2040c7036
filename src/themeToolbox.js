import {colors} from './theme';

export const stageColors = {
  ground: '#141C33',
};

const bright = (name, fill) => ({name, fill, text: stageColors.ground});
const deep = (name, fill) => ({name, fill, text: colors.white});

// A player's number is their place in this list. The first ones are the
// furthest apart, since most tables use only those.
export const playerColors = [
  bright('Red', '#FF6161'),
  bright('Blue', '#4DB5FF'),
  bright('Yellow', '#FFDD45'),
  bright('Green', '#3DDC84'),
  bright('Violet', '#B388FF'),
  bright('Orange', '#FF9838'),
  bright('Pink', '#FF94CC'),
  bright('Aqua', '#5CF0EC'),
  bright('White', '#F7F7F2'),
  bright('Lime', '#B9F23F'),
  deep('Magenta', '#D01A96'),
  bright('Teal', '#17A5A5'),
  bright('Peach', '#FFC7A6'),
  deep('Indigo', '#4F5FF0'),
  bright('Olive', '#A9A53A'),
  bright('Lilac', '#E0CCFF'),
  deep('Rust', '#B8501E'),
  bright('Mint', '#BDF7C6'),
  bright('Grey', '#98A1AE'),
  deep('Forest', '#1F8438'),
];

export const sharedWinColor = bright('Amber', colors.amber);
