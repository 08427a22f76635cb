import {referenceOf} from '@punchwell/rules/privacy';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Notice from '@components/feedback/Notice';
import {ROUTES} from '@constants/routes';
import useAnnouncement from '@hooks/useAnnouncement';
import {verdictOf} from './looks';

/** On Sign In, for whoever has just deleted their account on this phone. */
export default function DeletedNotice({receipt}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const verdict = verdictOf(t, receipt);
  useAnnouncement(verdict.title);
  return (
    <Notice
      role="status"
      {...verdict}
      text={`${t('privacy.receipt.reference')} ${referenceOf(receipt)}`}
      action={{
        label: t('privacy.seeReceipt'),
        onPress: () => navigation.navigate(ROUTES.DELETION_RECEIPT, {receipt}),
      }}
    />
  );
}
