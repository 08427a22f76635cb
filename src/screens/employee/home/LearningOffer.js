import {CONSENT_VERSION} from '@punchwell/rules/faceCheck';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Notice from '@components/feedback/Notice';
import NewConsentSheet from '@components/sheets/NewConsentSheet';
import {useServices} from '@providers/RuntimeProvider';
import {selectCouldLearn} from '@redux/faceSelectors';
import {selectDismissed, selectMySites} from '@redux/punchSelectors';

const KEY = `consent/${CONSENT_VERSION}`;

const selectIsOffered = state =>
  selectCouldLearn(state) &&
  selectMySites(state).length > 0 &&
  !selectDismissed(state).has(KEY);

/** Offers the new consent until it is answered or closed. After that it waits in Settings. */
export default function LearningOffer() {
  const {t} = useTranslation();
  const {punches} = useServices();
  const isOffered = useSelector(selectIsOffered);
  const [isOpen, setIsOpen] = useState(false);
  const dismiss = () => punches.dismissNotice(KEY);

  if (!isOffered) return null;
  return (
    <>
      <Notice
        icon="face-recognition"
        title={t('face.renew.title')}
        text={t('face.renew.text')}
        action={{
          label: t('face.renew.action'),
          onPress: () => setIsOpen(true),
        }}
        onDismiss={dismiss}
      />
      {isOpen ? (
        <NewConsentSheet onClose={() => setIsOpen(false)} onDecline={dismiss} />
      ) : null}
    </>
  );
}
