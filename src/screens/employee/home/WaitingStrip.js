import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Touchable from '@components/buttons/Touchable';
import OfflineStrip from '@components/feedback/OfflineStrip';
import Icon from '@components/icons/Icon';
import Text from '@components/text/Text';
import {ROUTES} from '@constants/routes';
import {PINNED_GROWTH} from '@constants/type';
import makeStyles from '@hooks/makeStyles';
import {
  selectMySites,
  selectNeedsEnrolment,
  selectWaitingPunches,
  selectCurrentEntry,
} from '@redux/punchSelectors';
import {selectOffline} from '@redux/selectors';
import {FAILED} from '@redux/slices/punches';

// A failed punch has a card of its own.
const selectCount = state =>
  selectWaitingPunches(state).filter(({status}) => status !== FAILED).length;

// Enrolling needs a connection, and so does learning of a first site.
const selectCanPunchOffline = state =>
  Boolean(selectCurrentEntry(state)) ||
  (!selectNeedsEnrolment(state) && selectMySites(state).length > 0);

/** The offline strip, which counts the waiting punches and leads to their list. */
export default function WaitingStrip({brief}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const offline = useSelector(selectOffline);
  const count = useSelector(selectCount);
  const canPunch = useSelector(selectCanPunchOffline);
  if (count === 0) {
    return (
      <OfflineStrip
        text={
          brief || !canPunch ? t('clock.strip.brief') : t('clock.strip.offline')
        }
      />
    );
  }

  const text = offline
    ? t('clock.strip.offlineWaiting', {count})
    : t('clock.strip.waiting', {count});
  return (
    <Touchable
      aria-label={text}
      onPress={() => navigation.navigate(ROUTES.WAITING_PUNCHES)}
      style={styles.strip}>
      <Icon
        name={offline ? 'cloud-off-outline' : 'cloud-upload-outline'}
        size={18}
        color="onTone"
      />
      <Text
        variant="note"
        color="onTone"
        maxFontSizeMultiplier={PINNED_GROWTH}
        style={styles.text}>
        {text}
      </Text>
      <Icon name="chevron-right" color="onTone" />
    </Touchable>
  );
}

const useStyles = makeStyles(({tones, space}) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: space.touch,
    paddingLeft: space.gutter,
    paddingRight: space.md,
    backgroundColor: tones.yellow,
  },
  text: {flex: 1},
}));
