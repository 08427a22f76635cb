import {View} from 'react-native';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';

export default function AuthIntro({picture, title, text, children}) {
  const styles = useStyles();
  return (
    <View style={styles.intro}>
      {picture ? <View style={styles.picture}>{picture}</View> : null}
      <Text variant="headline" role="heading" center>
        {title}
      </Text>
      <Text color="secondary" center>
        {text}
      </Text>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({space}) => ({
  intro: {gap: space.xs, marginBottom: space.md},
  picture: {alignItems: 'center', marginBottom: space.md},
}));
