import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Picture from '@components/feedback/Picture';
import Field from '@components/inputs/Field';
import TextField from '@components/inputs/TextField';
import PlaceMap from '@components/map/PlaceMap';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import useFormats from '@hooks/useFormats';
import {formatCoordinates} from './coordinates';
import MyLocationButton from './MyLocationButton';
import RadiusField from './RadiusField';
import {draftOf} from './siteValues';

/** A site's radius and its centre, which is set on the map, from the phone's position, or as text. */
export default function PlaceFields() {
  const {t} = useTranslation();
  const f = useFormats();
  const styles = useStyles();
  const form = useFormikContext();
  const draft = draftOf(form.values);

  function place(at) {
    form.setFieldValue('coordinates', formatCoordinates(at));
    form.setFieldError('coordinates', undefined);
  }

  // Spelled out, so that a forgotten minus sign shows even with no streets to go by.
  const side = (degrees, positive, negative) =>
    t(`team.site.sides.${degrees < 0 ? negative : positive}`, {
      degrees: f.number(Math.abs(degrees), 5),
    });
  const reading =
    draft &&
    `${side(draft.lat, 'north', 'south')} · ${side(draft.lng, 'east', 'west')}`;

  return (
    <>
      <Field
        label={t('team.site.centre')}
        hint={draft && t('team.site.tapToMove')}>
        <PlaceMap
          sites={draft ? [draft] : []}
          onPick={place}
          empty={
            <View style={styles.empty}>
              <Picture name="site" width={110} />
              <Text
                variant="note"
                color={form.errors.coordinates ? 'error' : 'secondary'}
                center>
                {t('team.site.noPin')}
              </Text>
            </View>
          }
        />
      </Field>
      <MyLocationButton onFound={place} />
      <RadiusField />
      <TextField
        name="coordinates"
        label={t('team.site.coordinates')}
        hint={reading ?? t('team.site.coordinatesHint')}
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
      />
    </>
  );
}

const useStyles = makeStyles(({space}) => ({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
}));
