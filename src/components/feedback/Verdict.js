import {View} from 'react-native';
import IconDisc from '@components/icons/IconDisc';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import useAnnouncement from '@hooks/useAnnouncement';
import useTheme from '@hooks/useTheme';
import PopIn from './PopIn';

/** How something ended, in the middle of a screen, and spoken. */
export default function Verdict({icon, tone, title, text, style, children}) {
  const {washes} = useTheme();
  const styles = useStyles();
  useAnnouncement(`${title}. ${text}`);
  return (
    <View style={[styles.verdict, style]}>
      {icon ? (
        <PopIn style={[styles.halo, {backgroundColor: washes[tone]}]}>
          <IconDisc icon={icon} tone={tone} size={68} />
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
