import {distanceM} from '@punchwell/rules/geofence';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Chip from '@components/badges/Chip';
import useFormats from '@hooks/useFormats';
import Ground from './Ground';
import PeopleMarks from './PeopleMarks';
import {viewAround} from './projection';
import Scale from './Scale';
import SiteNames from './SiteNames';

// A form may round what was picked.
const SAME_PLACE_M = 1;

/** Sites and people drawn to scale, with no streets. With `onPick`, a tap moves the first site's pin. */
export default function Plot({size, sites, people = [], onPick, onSitePress}) {
  const {t} = useTranslation();
  const f = useFormats();
  const [move, setMove] = useState(null);

  // While taps move the pin, the view stays where it was, or nothing would seem to happen.
  const [pin] = sites;
  const isMoved = move && distanceM(move.to, pin) < SAME_PLACE_M;
  const from = isMoved && move.from.radiusM === pin.radiusM ? move.from : null;
  const view = viewAround(
    from ? [from] : [...sites, ...people],
    size,
    f.country,
  );

  function pick({nativeEvent: {locationX: x, locationY: y}}) {
    const to = view.placeAt({x, y});
    setMove({from: from ?? pin, to});
    onPick(to);
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <Ground view={view} sites={sites} from={from} />
      <Scale view={view} />
      <SiteNames view={view} sites={sites} onPress={onSitePress} />
      <PeopleMarks view={view} people={people} />
      {from ? (
        <Chip
          tone="blue"
          label={t('team.map.moved', {
            distance: f.distance(distanceM(from, pin)),
          })}
          style={styles.moved}
        />
      ) : null}
      {onPick ? (
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={pick}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  moved: {position: 'absolute', top: 12, left: 12},
});
