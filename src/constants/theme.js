import {DARK, LIGHT, TONES} from './palette';
import {FONTS, TYPE} from './type';

const SPACE = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  card: 15,
  gutter: 19,
  touch: 48,
};

const RADIUS = {chip: 4, control: 11, card: 19, round: 999};

const resolve = ({colors, washes}, dark) => ({
  dark,
  colors,
  washes,
  tones: TONES,
  fonts: FONTS,
  type: TYPE,
  space: SPACE,
  radius: RADIUS,
  shadow: {boxShadow: `0px 2px 8px ${colors.shadow}`},
});

export const THEMES = {light: resolve(LIGHT, false), dark: resolve(DARK, true)};
