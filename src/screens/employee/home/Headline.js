import {View} from 'react-native';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import StatusLine from './StatusLine';

/** What the clock says when it has nothing to time. It is in words, since a large time would read as a punch. */
export default function Headline({title, line, compact}) {
  const styles = useStyles();
  return (
    <View style={[styles.headline, !compact && styles.roomy]}>
      <Text
        variant={compact ? 'section' : 'headline'}
        center
        maxFontSizeMultiplier={1.3}>
        {title}
      </Text>
      {line ? <StatusLine>{line}</StatusLine> : null}
    </View>
  );
}

const useStyles = makeStyles(({space}) => ({
  headline: {alignItems: 'center', alignSelf: 'stretch'},
  roomy: {gap: 2, paddingTop: space.md, paddingBottom: space.xs},
}));
