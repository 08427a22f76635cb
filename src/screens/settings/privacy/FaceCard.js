import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';
import {useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import Card from '@components/cards/Card';
import Icon from '@components/icons/Icon';
import Row from '@components/layout/Row';
import Text from '@components/text/Text';
import {ROUTES} from '@constants/routes';
import makeStyles from '@hooks/makeStyles';
import useFormats from '@hooks/useFormats';
import {useReferencePhotoQuery} from '@redux/endpoints/privacy';
import {selectAtKiosk} from '@redux/selectors';

const SIZE = 72;

/** A person's reference photo and their consent to it. */
export default function FaceCard({me: {enrolledAt, faceCheck, active}}) {
  const {t} = useTranslation();
  const f = useFormats();
  const styles = useStyles();
  const navigation = useNavigation();
  const atKiosk = useSelector(selectAtKiosk);
  const {currentData: photo, error} = useReferencePhotoQuery(enrolledAt, {
    skip: !enrolledAt || atKiosk,
  });
  const unenrolled = faceCheck ? 'missing' : 'exempt';
  const state = enrolledAt ? 'enrolled' : unenrolled;
  // A kiosk shows no photo, and of an enrolment there the server keeps none.
  const hasNoPhoto = enrolledAt && (atKiosk || error?.code === 'not_found');

  return (
    <Card style={styles.card}>
      <Row gap="lg">
        <View style={[styles.ring, enrolledAt && styles.enrolled]}>
          {enrolledAt && photo ? (
            <Image
              source={photo}
              accessible
              aria-label={t('privacy.face.enrolled.title')}
              style={styles.photo}
            />
          ) : (
            <View style={styles.photo}>
              <Icon name="face-recognition" size={32} color="secondary" />
            </View>
          )}
        </View>
        <View style={styles.texts}>
          <Text variant="section" role="heading" aria-level={2}>
            {t(
              hasNoPhoto
                ? 'privacy.face.measured'
                : `privacy.face.${state}.title`,
            )}
          </Text>
          <Text variant="caption" color="secondary">
            {t(`privacy.face.${state}.text`, {
              date: enrolledAt && f.date(enrolledAt),
            })}
          </Text>
        </View>
      </Row>
      {enrolledAt && error && !hasNoPhoto && !photo ? (
        <Text variant="caption" color="secondary">
          {t('privacy.face.notLoaded')}
        </Text>
      ) : null}
      {state === 'exempt' || !active ? null : (
        <Button
          kind="secondary"
          icon="camera-outline"
          label={t(`privacy.face.${state}.action`)}
          onPress={() => navigation.navigate(ROUTES.FACE_ENROLMENT)}
        />
      )}
    </Card>
  );
}

const useStyles = makeStyles(({colors, tones, space, radius}) => ({
  card: {gap: space.md},
  ring: {
    padding: 2,
    borderWidth: 2,
    borderRadius: radius.round,
    borderColor: colors.divider,
  },
  enrolled: {borderColor: tones.green},
  photo: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    backgroundColor: colors.inset,
  },
  texts: {flex: 1},
}));
