import {isDue} from '@punchwell/rules/kiosks';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Avatar from '@components/badges/Avatar';
import Chip from '@components/badges/Chip';
import Card from '@components/cards/Card';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import useFormats from '@hooks/useFormats';

function chipOf(t, {state, isElsewhere}) {
  if (state === 'out') return null;
  if (isElsewhere) return {tone: 'slate', label: t('kiosk.list.elsewhere')};
  return state === 'onBreak'
    ? {tone: 'orange', label: t('clock.status.onBreak')}
    : {tone: 'blue', label: t('clock.status.open')};
}

export default memo(function PersonTile({person, now, onChoose}) {
  const {t} = useTranslation();
  const f = useFormats();
  const styles = useStyles();
  const chip = chipOf(t, person);
  const shift =
    !chip && person.shifts.find(each => isDue({shifts: [each]}, now));
  const times = shift && f.timeRange(shift.start, shift.end);

  return (
    <Card onPress={() => onChoose(person.id)} style={styles.tile}>
      <Avatar user={person} size={52} />
      <View style={styles.texts}>
        <Text variant="title">{person.name}</Text>
        {person.namesake ? (
          <Text variant="note" color="secondary">
            {t('kiosk.list.namesake', {
              number: person.namesake,
              date: f.date(person.addedAt),
            })}
          </Text>
        ) : null}
        {chip ? <Chip {...chip} /> : null}
        {times ? (
          <Text variant="note" color="secondary">
            {times}
          </Text>
        ) : null}
      </View>
    </Card>
  );
});

const useStyles = makeStyles(({space}) => ({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 88,
  },
  texts: {flex: 1, gap: 2},
}));
