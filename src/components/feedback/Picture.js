import Svg, {Circle, G, Path} from 'react-native-svg';
import useTheme from '@hooks/useTheme';

const ring = (x, y, r) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;

const PAGE =
  'M60 26h40a8 8 0 0 1 8 8v56a8 8 0 0 1-8 8H60a8 8 0 0 1-8-8V34a8 8 0 0 1 8-8Z';
const CLOUD = 'M58 86a17 17 0 0 1-2-34a25 25 0 0 1 48-2a18 18 0 0 1 0 36Z';

const BADGES = {
  tick: {tone: 'green', mark: 'M106 92l4 4 8-9'},
  plus: {tone: 'yellow', mark: 'M112 86v12M106 92h12'},
  cross: {tone: 'yellow', mark: 'M107 87l10 10M117 87l-10 10'},
  alert: {tone: 'coral', mark: 'M112 85v8M112 98.5v.5'},
};

// Each is a filled outline, the lines drawn on it and a badge at its corner.
const PICTURES = {
  clock: {shape: ring(80, 62, 34), lines: 'M80 43v19l13 8'},
  calendar: {
    shape:
      'M54 34h52a8 8 0 0 1 8 8v44a8 8 0 0 1-8 8H54a8 8 0 0 1-8-8V42a8 8 0 0 1 8-8Z',
    lines:
      'M46 52h68M63 27v13M97 27v13M60 66h5M78 66h5M95 66h5M60 80h5M78 80h5',
  },
  people: {
    shape: `${ring(80, 44, 15)}M52 94v-3a23 23 0 0 1 23-23h10a23 23 0 0 1 23 23v3Z`,
    badge: BADGES.plus,
  },
  site: {
    shape: 'M80 100C62 82 53 68 53 54a27 27 0 0 1 54 0c0 14-9 28-27 46Z',
    lines: ring(80, 54, 9),
    badge: BADGES.plus,
  },
  done: {shape: PAGE, lines: 'M65 46h30M65 60h30M65 74h16', badge: BADGES.tick},
  search: {
    shape: ring(75, 57, 26),
    lines: 'M94 76l19 19M61 55a14 14 0 0 1 12-12',
  },
  shield: {
    shape: 'M80 26l30 11v23c0 19-12 32-30 40c-18-8-30-21-30-40V37Z',
    lines: `${ring(80, 56, 7)}M80 63v14`,
  },
  mail: {
    shape:
      'M50 38h60a8 8 0 0 1 8 8v36a8 8 0 0 1-8 8H50a8 8 0 0 1-8-8V46a8 8 0 0 1 8-8Z',
    lines: 'M53 50l27 19 27-19',
    badge: BADGES.tick,
  },
  kiosk: {
    shape:
      'M48 34h64a8 8 0 0 1 8 8v40a8 8 0 0 1-8 8H48a8 8 0 0 1-8-8V42a8 8 0 0 1 8-8Z',
    lines: `${ring(80, 55, 8)}M66 78a14 10 0 0 1 28 0M80 90v11M66 101h28`,
  },
  offline: {shape: CLOUD, badge: BADGES.cross},
  error: {shape: CLOUD, badge: BADGES.alert},
};

export default function Picture({name, width = 160}) {
  const {colors, tones, washes} = useTheme();
  const {shape, lines, badge} = PICTURES[name];
  return (
    <Svg aria-hidden width={width} height={width * 0.8} viewBox="0 0 160 128">
      <Circle cx={80} cy={64} r={58} fill={tones.blue} opacity={0.18} />
      <Circle cx={16} cy={36} r={5} fill={tones.violet} />
      <Circle cx={143} cy={26} r={4} fill={tones.orange} />
      <Circle cx={20} cy={102} r={3} fill={tones.green} />
      <G
        fill="none"
        stroke={colors.brandText}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeLinejoin="round">
        <Path d={shape} fill={colors.card} />
        {lines ? <Path d={lines} /> : null}
        {badge ? (
          <>
            <Circle
              cx={112}
              cy={92}
              r={16}
              fill={tones[badge.tone]}
              stroke={washes.blue}
            />
            <Path d={badge.mark} stroke={colors.onTone} strokeWidth={3} />
          </>
        ) : null}
      </G>
    </Svg>
  );
}
