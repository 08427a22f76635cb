import {View} from 'react-native';
import makeStyles from '@hooks/makeStyles';
import SwitchEmployerButton from '@screens/employers/SwitchEmployerButton';
import LanguageButton from './LanguageButton';

/** The top of a first screen: the language, and the way back to any other employer. */
export default function AuthTop() {
  const styles = useStyles();
  return (
    <View style={styles.top}>
      <SwitchEmployerButton />
      <LanguageButton style={styles.language} />
    </View>
  );
}

const useStyles = makeStyles(({space}) => ({
  top: {flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.sm},
  language: {marginLeft: 'auto'},
}));
