import {View} from 'react-native';
import makeStyles from '@hooks/makeStyles';

export default function Divider({style}) {
  return <View style={[useStyles().line, style]} />;
}

const useStyles = makeStyles(({colors}) => ({
  line: {height: 1, backgroundColor: colors.divider},
}));
