import {StyleSheet, View} from 'react-native';
import useTheme from '@hooks/useTheme';
import Icon from './Icon';

export default function IconDisc({icon, tone = 'blue', size = 36}) {
  const {tones} = useTheme();
  const shape = {width: size, height: size, borderRadius: size / 2};
  return (
    <View style={[styles.disc, shape, {backgroundColor: tones[tone]}]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color="onTone" />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {alignItems: 'center', justifyContent: 'center'},
});
