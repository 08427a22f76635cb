import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import useTheme from '@hooks/useTheme';

/** Decoration only: the control or text beside it carries the meaning. */
export default function Icon({name, size = 24, color = 'text', style}) {
  const {colors} = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}
