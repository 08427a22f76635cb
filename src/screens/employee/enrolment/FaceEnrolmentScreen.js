import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectMe} from '@redux/selectors';
import ConsentStep from './ConsentStep';
import PhotoStep from './PhotoStep';

/** The reference photo, then consent. The photo leaves the phone only once the person agrees. */
export default function FaceEnrolmentScreen({navigation}) {
  const {t} = useTranslation();
  const me = useSelector(selectMe);
  const [replacing] = useState(Boolean(me.enrolledAt));
  const [{photo, problem}, setStep] = useState({});
  const shared = {
    title: replacing ? t('clock.enrol.retakeTitle') : t('clock.enrol.title'),
    replacing,
    onClose: navigation.goBack,
  };

  return photo ? (
    <ConsentStep
      {...shared}
      photo={photo}
      onRetake={refusal => setStep({problem: refusal})}
    />
  ) : (
    <PhotoStep
      {...shared}
      problem={problem}
      onProblem={error => setStep({problem: error})}
      onPhoto={taken => setStep({photo: taken})}
    />
  );
}
