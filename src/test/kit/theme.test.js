import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import {THEMES} from '@constants/theme';
import {findInSources} from './sources';

function luminance(colour) {
  const [r, g, b] = colour
    .match(/\w\w/g)
    .map(hex => parseInt(hex, 16) / 255)
    .map(c => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(...colours) {
  const [dark, light] = colours.map(luminance).sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

test.each(Object.entries(THEMES))(
  '%s text has a contrast of 4.5 wherever it is used',
  (name, {colors, tones, washes}) => {
    const surfaces = [colors.page, colors.plain, colors.card];
    const tinted = [...surfaces, colors.inset, ...Object.values(washes)];
    const grounds = {
      text: tinted,
      secondary: tinted,
      placeholder: [...surfaces, colors.focusWash],
      brandText: surfaces,
      error: surfaces,
      onBrand: [colors.brand, colors.danger],
      onTone: Object.values(tones),
    };
    const weak = Object.entries(grounds).flatMap(([ink, list]) =>
      list
        .filter(ground => contrast(colors[ink], ground) < 4.5)
        .map(ground => `${ink} on ${ground}`),
    );
    expect(weak).toEqual([]);
  },
);

test('no colour stands outside the palette', () => {
  const colours = [
    ...findInSources(/(#[\da-f]{3,8}\b|\b(?:rgb|hsl)a?\()/gi),
    ...findInSources(
      /(?:[cC]olor: '|(?:Color|fill|stroke)=")(white|black|red|green|blue|gr[ae]y|transparent)\b/g,
    ),
  ];
  expect([...new Set(colours.map(({file}) => file))]).toEqual([
    expect.stringMatching(/^constants.palette\.js$/),
  ]);
});

test('every icon that the code names is in the icon font', () => {
  const icons = findInSources(
    /(?:\bicon ?[=:] ?|IconName: |<Icon\s+name=)['"]([\w-]+)['"]/g,
  );
  expect(icons.length).toBeGreaterThan(20);
  expect(icons.filter(({text}) => !(text in glyphs))).toEqual([]);
});
