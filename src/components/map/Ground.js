import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path} from 'react-native-svg';
import useTheme from '@hooks/useTheme';

// Its tip is at the origin.
const PIN = 'M0 0C-3-6-10-11-10-18a10 10 0 1 1 20 0C10-11 3-6 0 0Z';
// A site too small to draw to scale gets a halo with no edge.
const HALO = 18;

function gridPath({width, height, stepM, lengthOf}) {
  const step = lengthOf(stepM);
  const across = length =>
    Array.from(
      {length: Math.ceil(length / step)},
      (_, i) => ((length / 2) % step) + i * step,
    );
  return [
    ...across(width).map(x => `M${x} 0V${height}`),
    ...across(height).map(y => `M0 ${y}H${width}`),
  ].join('');
}

/** The plot's drawing: a grid, each site's pin and radius, and where a moved pin came `from`. */
export default function Ground({view, sites, from}) {
  const {colors} = useTheme();
  const ink = colors.brandText;
  const drawn = sites.map(site => ({...site, ...view.pointOf(site)}));
  const start = from && view.pointOf(from);

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={view.width} height={view.height}>
        <Path d={gridPath(view)} stroke={colors.border} strokeOpacity={0.2} />
        {drawn.map(({id, x, y, radiusM}) => (
          <Circle
            key={id}
            cx={x}
            cy={y}
            r={Math.max(view.lengthOf(radiusM), HALO)}
            fill={colors.siteArea}
            stroke={view.lengthOf(radiusM) < HALO ? 'none' : ink}
            strokeWidth={1.5}
          />
        ))}
        {start ? (
          <G stroke={colors.secondary} strokeWidth={1.5}>
            <Path
              d={`M${start.x} ${start.y}L${drawn[0].x} ${drawn[0].y}`}
              strokeDasharray="3 4"
            />
            <Circle cx={start.x} cy={start.y} r={4} fill={colors.card} />
          </G>
        ) : null}
        {drawn.map(({id, x, y}) => (
          <G key={id} transform={`translate(${x} ${y})`}>
            <Path d={PIN} fill={ink} stroke={colors.white} strokeWidth={1.5} />
            <Circle cy={-18} r={3.5} fill={colors.white} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
