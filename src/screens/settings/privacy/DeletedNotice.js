import {referenceOf} from '@punchwell/rules/privacy';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import Notice from '@components/feedback/Notice';
import {ROUTES} from '@constants/routes';
import {receiptDropped} from '@redux/slices/privacy';
import {verdictOf} from './looks';

const OFFERED_MS = 60_000;

/**
 * On Sign In, for whoever has just deleted their account on this phone. The next person mustn't
 * open the receipt, so it goes once it is opened, after a minute, or when the phone is put away or
 * `handedOn` to someone who starts to sign in.
 */
export default function DeletedNotice({receipt, handedOn}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const verdict = verdictOf(t, receipt);

  const dispatch = useDispatch();
  const isTheirs = useIsFocused() && !handedOn;
  useEffect(() => {
    const drop = () => dispatch(receiptDropped());
    if (!isTheirs) return void drop();
    const timer = setTimeout(drop, OFFERED_MS);
    return () => clearTimeout(timer);
  }, [dispatch, isTheirs]);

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
