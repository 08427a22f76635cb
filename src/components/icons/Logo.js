import Svg, {Path, Rect} from 'react-native-svg';
import useTheme from '@hooks/useTheme';

export default function Logo({size = 72}) {
  const {colors} = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={22} fill={colors.brand} />
      <Path
        d="M26 44a24 24 0 1 1 24 24H38v6a6 6 0 0 1-12 0Z"
        fill={colors.onBrand}
      />
      <Path
        d="M41 43l8 8 12-15"
        fill="none"
        stroke={colors.brand}
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
