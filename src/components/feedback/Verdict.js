import {View, useWindowDimensions} from 'react-native';
import IconDisc from '@components/icons/IconDisc';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import useAnnouncement from '@hooks/useAnnouncement';
import useTheme from '@hooks/useTheme';
import PopIn from './PopIn';

// In a window of less height than this, for text of normal size, the picture would push the words out of view.
const ROOMY_HEIGHT = 700;

/** How something ended, in the middle of a screen, and spoken. */
export default function Verdict({icon, tone, title, text, style, children}) {
  const {washes} = useTheme();
  const styles = useStyles();
  useAnnouncement(`${title}. ${text}`);
  const {height, fontScale} = useWindowDimensions();
  const isRoomy = height / fontScale >= ROOMY_HEIGHT;
  return (
    <View style={[styles.verdict, style]}>
      {icon ? (
        <PopIn
          style={isRoomy && [styles.halo, {backgroundColor: washes[tone]}]}>
          <IconDisc icon={icon} tone={tone} size={isRoomy ? 68 : 40} />
        </PopIn>
      ) : null}
      <View role="alert" style={styles.texts}>
        <Text variant="headline" role="heading" aria-level={2} center>
          {title}
        </Text>
        <Text color="secondary" center>
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({space, radius}) => ({
  verdict: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
  },
  halo: {padding: space.md, borderRadius: radius.round},
  texts: {gap: space.xs, width: '100%', maxWidth: 360},
}));
