import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Notice from '@components/feedback/Notice';
import {ROUTES} from '@constants/routes';
import {selectMySites, selectNeedsEnrolment} from '@redux/punchSelectors';

/** Whatever stands between the person and a right punch just now. */
export default function Guidance({entry}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const needsEnrolment = useSelector(selectNeedsEnrolment);
  const hasSite = useSelector(selectMySites).length > 0;

  return (
    <>
      {needsEnrolment ? (
        <Notice
          icon="face-recognition"
          title={t('clock.setup.faceTitle')}
          text={t('clock.setup.faceText')}
          action={{
            label: t('clock.setup.enrol'),
            onPress: () => navigate(ROUTES.FACE_ENROLMENT),
          }}
        />
      ) : null}
      {hasSite || entry ? null : (
        <Notice
          tone="yellow"
          icon="map-marker-question-outline"
          text={t('refusals.no_site')}
        />
      )}
    </>
  );
}
