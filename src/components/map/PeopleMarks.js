import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {joinFacts} from '@utils/wording';
import Mark, {marksOf} from './Mark';

const SLOT = 64;

export default function PeopleMarks({view, people}) {
  const {t} = useTranslation();

  return marksOf(people, view).map(
    ({x, y, id, name, color, count, warning}) => (
      <View
        key={id}
        accessible
        role="img"
        aria-label={joinFacts(t('team.map.people', {name, count}), warning)}
        style={[styles.slot, {left: x - SLOT / 2, top: y - SLOT / 2}]}>
        <Mark {...{name, color, count, warning}} />
      </View>
    ),
  );
}

const styles = StyleSheet.create({
  slot: {
    position: 'absolute',
    width: SLOT,
    height: SLOT,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
