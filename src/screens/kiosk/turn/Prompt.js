import {View} from 'react-native';
import ErrorNotice from '@components/feedback/ErrorNotice';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import useAnnouncement from '@hooks/useAnnouncement';

/** What to do at a step or, in the same room, what went wrong: the keys below mustn't move under a finger. */
export default function Prompt({title, text, error}) {
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <View style={styles.prompt}>
      <Text variant="title" role="heading" aria-level={2} center>
        {title}
      </Text>
      {error ? (
        <ErrorNotice error={error} />
      ) : text ? (
        <Text color="secondary" center>
          {text}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({space}) => ({
  prompt: {alignSelf: 'stretch', gap: space.sm, minHeight: 100},
}));
