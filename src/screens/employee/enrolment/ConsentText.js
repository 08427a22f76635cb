import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Notice from '@components/feedback/Notice';
import ConsentPoints from '@components/text/ConsentPoints';
import Text from '@components/text/Text';
import useAnnouncement from '@hooks/useAnnouncement';
import {selectMe} from '@redux/selectors';

export default function ConsentText() {
  const {t} = useTranslation();
  const {enrolledAt, everEnrolled} = useSelector(selectMe);
  useAnnouncement(t('clock.consent.title'));

  return (
    <>
      <Text variant="title" role="heading" aria-level={2}>
        {t('clock.consent.title')}
      </Text>
      <ConsentPoints />
      {enrolledAt || everEnrolled ? (
        <Notice text={t('clock.consent.again')} />
      ) : null}
    </>
  );
}
