import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import useHoldPage from '@hooks/useHoldPage';

/** Asks before a screen with unsaved changes is left, by any way back. */
export default function DiscardGuard({dirty, mayLeave}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [held, setHeld] = useState(null);

  useHoldPage(dirty);
  usePreventRemove(dirty, ({data: {action}}) =>
    mayLeave?.() ? navigation.dispatch(action) : setHeld(action),
  );

  return (
    <ConfirmSheet
      visible={held !== null}
      onClose={() => setHeld(null)}
      danger
      icon="pencil-off-outline"
      title={t('common.discard.title')}
      text={t('common.discard.text')}
      cancelLabel={t('common.discard.keep')}
      confirmLabel={t('common.discard.confirm')}
      onConfirm={() => navigation.dispatch(held)}
    />
  );
}
