import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Avatar from '@components/badges/Avatar';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import {clustersOf} from './projection';

const SIZE = 34;
const RING = 3;

/** Each person as their initials in a ring of their state's colour. A crowd is drawn as its number. */
export default function PeopleMarks({view, people}) {
  const {t} = useTranslation();
  const styles = useStyles();

  return clustersOf(people, view, SIZE - 2 * RING).map(({x, y, members}) => {
    const [{id, name, color}] = members;
    const count = members.length;
    return (
      <View
        key={id}
        accessible
        role="img"
        aria-label={t('team.map.people', {name, count})}
        style={[
          styles.mark,
          {left: x - SIZE / 2, top: y - SIZE / 2},
          count === 1 && {borderColor: color},
        ]}>
        {count === 1 ? (
          <Avatar user={{name}} size={SIZE - 2 * RING} />
        ) : (
          <Text variant="chip" color="onBrand" allowFontScaling={false}>
            {count}
          </Text>
        )}
      </View>
    );
  });
}

const useStyles = makeStyles(({colors, tones, radius}) => ({
  mark: {
    position: 'absolute',
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: RING,
    borderColor: tones.blue,
    backgroundColor: colors.brand,
    pointerEvents: 'none',
  },
}));
