import {DefaultTheme} from '@react-navigation/native';
import {useMemo} from 'react';
import useTheme from '@hooks/useTheme';

const navigationTheme = ({dark, colors}) => ({
  ...DefaultTheme,
  dark,
  colors: {
    primary: colors.brandText,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.divider,
    notification: colors.danger,
  },
});

export default function useNavigationTheme() {
  const theme = useTheme();
  return useMemo(() => navigationTheme(theme), [theme]);
}
