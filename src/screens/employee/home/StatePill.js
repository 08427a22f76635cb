import {useTranslation} from 'react-i18next';
import IconDisc from '@components/icons/IconDisc';
import Row from '@components/layout/Row';
import Text from '@components/text/Text';
import {PINNED_GROWTH} from '@constants/type';
import makeStyles from '@hooks/makeStyles';
import useTheme from '@hooks/useTheme';

const LOOKS = {
  closed: {icon: 'clock-outline', tone: 'slate'},
  late: {icon: 'clock-alert-outline', tone: 'yellow'},
  locked: {icon: 'lock-outline', tone: 'coral'},
  open: {icon: 'clock-check-outline', tone: 'blue'},
  onBreak: {icon: 'coffee-outline', tone: 'orange'},
  held: {icon: 'account-clock-outline', tone: 'yellow', readsAs: 'open'},
  overran: {icon: 'timer-alert-outline', tone: 'yellow'},
};

/** Where the person stands with the clock and, during a shift, at which `site`. */
export default function StatePill({state, site}) {
  const {t} = useTranslation();
  const {washes} = useTheme();
  const styles = useStyles();
  const {icon, tone, readsAs = state} = LOOKS[state];
  return (
    <Row style={[styles.pill, {backgroundColor: washes[tone]}]}>
      <IconDisc icon={icon} tone={tone} size={26} />
      <Text
        variant="strong"
        role="status"
        maxFontSizeMultiplier={PINNED_GROWTH}
        style={styles.state}>
        {t(`clock.status.${readsAs}`)}
      </Text>
      {site ? (
        <Text
          variant="note"
          numberOfLines={1}
          maxFontSizeMultiplier={PINNED_GROWTH}
          style={styles.site}>
          · {site}
        </Text>
      ) : null}
    </Row>
  );
}

const useStyles = makeStyles(({space, radius}) => ({
  pill: {
    maxWidth: '100%',
    padding: space.xs,
    paddingRight: space.md,
    borderRadius: radius.round,
  },
  state: {flexShrink: 0},
  site: {flexShrink: 1, marginLeft: -space.xs},
}));
