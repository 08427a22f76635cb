import {memo} from 'react';
import {View} from 'react-native';
import Avatar from '@components/badges/Avatar';
import Icon from '@components/icons/Icon';
import IconDisc from '@components/icons/IconDisc';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import {clustersOf} from './projection';

const AVATAR = 28;

// Numbers of two digits or more need more room than initials.
const roomFor = people => (people.length < 10 ? 32 : 56);

/** One mark for those who would cover each other in `view`. It stands at the first, and has anyone's `warning`. */
export const marksOf = (people, view) =>
  clustersOf(people, view, roomFor(people)).map(({x, y, members}) => ({
    ...members[0],
    x,
    y,
    members,
    count: members.length,
    warning: members.find(member => member.warning)?.warning,
  }));

/** A person as their initials in a ring of their state's colour, or a crowd as its number. */
function Mark({name, color, count, warning}) {
  const styles = useStyles();
  return (
    // A street map takes a picture of this view, so it must be kept and hold every part.
    <View collapsable={false} style={styles.frame}>
      {count === 1 ? (
        <View style={[styles.ring, {backgroundColor: color}]}>
          <Avatar user={{name}} size={AVATAR} />
        </View>
      ) : (
        <View style={styles.crowd}>
          <Icon name="account-multiple" size={14} color="white" />
          <Text variant="chip" color="white" allowFontScaling={false}>
            {count}
          </Text>
        </View>
      )}
      {warning ? (
        <View style={[styles.warning, count > 1 && styles.onCrowd]}>
          <IconDisc icon="exclamation-thick" tone="coral" size={18} />
        </View>
      ) : null}
    </View>
  );
}

export default memo(Mark);

const useStyles = makeStyles(({colors, radius}) => ({
  frame: {padding: 7},
  warning: {position: 'absolute', top: 0, right: 0},
  onCrowd: {top: 8},
  ring: {padding: 3, borderRadius: radius.round},
  crowd: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    // Leaves the head of a site's pin in sight.
    marginTop: 12,
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: colors.white,
    backgroundColor: colors.stop,
  },
}));
