import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Avatar from '@components/badges/Avatar';
import Icon from '@components/icons/Icon';
import IconDisc from '@components/icons/IconDisc';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import {joinFacts} from '@utils/wording';
import {clustersOf} from './projection';

const SLOT = 64;
const AVATAR = 28;

// Numbers of two digits or more need more room than initials.
const roomFor = people => (people.length < 10 ? 32 : 56);

/** Each person as their initials in a ring of their state's colour. A crowd is drawn as its number. Anyone's `warning` marks it. */
export default function PeopleMarks({view, people}) {
  const {t} = useTranslation();
  const styles = useStyles();

  return clustersOf(people, view, roomFor(people)).map(({x, y, members}) => {
    const [{id, name, color}] = members;
    const count = members.length;
    const warning = members.find(member => member.warning)?.warning;
    return (
      <View
        key={id}
        accessible
        role="img"
        aria-label={joinFacts(t('team.map.people', {name, count}), warning)}
        style={[styles.slot, {left: x - SLOT / 2, top: y - SLOT / 2}]}>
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
          <View style={styles.warning}>
            <IconDisc icon="exclamation-thick" tone="coral" size={18} />
          </View>
        ) : null}
      </View>
    );
  });
}

const useStyles = makeStyles(({colors, radius}) => ({
  slot: {
    position: 'absolute',
    width: SLOT,
    height: SLOT,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  warning: {position: 'absolute', top: 8, right: 6},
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
