import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import ListRow from '@components/cards/ListRow';
import Divider from '@components/layout/Divider';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import Sheet from '@components/sheets/Sheet';
import Text from '@components/text/Text';
import {ROUTES} from '@constants/routes';
import useFormats from '@hooks/useFormats';
import usePinState from '@hooks/usePinState';
import useSave from '@hooks/useSave';
import {useIssuePinMutation} from '@redux/endpoints/kiosks';
import {selectOrg} from '@redux/selectors';
import ShownCode from './ShownCode';

function IssuedSheet({issued: {pin, expiresAt, user}, onClose}) {
  const {t} = useTranslation();
  const f = useFormats();
  return (
    <Sheet
      visible
      onClose={onClose}
      title={t('kiosks.pin.shown.title', {name: user.name})}
      footer={<Button label={t('kiosks.pin.shown.done')} onPress={onClose} />}>
      <ShownCode
        code={pin}
        caption={t('kiosks.pin.shown.until', {date: f.dayMonth(expiresAt)})}
      />
      <Text color="secondary">{t('kiosks.pin.shown.text')}</Text>
    </Sheet>
  );
}

function IssueRow({user}) {
  const {t} = useTranslation();
  const [issuePin, {data: issued, reset}] = useIssuePinMutation();
  const save = useSave();
  const [asking, setAsking] = useState(false);
  const kind = user.pin === 'none' ? 'first' : 'reset';
  return (
    <>
      <ListRow
        icon="dialpad"
        label={t('kiosks.pin.title')}
        detail={usePinState(user)}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={asking}
        onClose={() => setAsking(false)}
        icon="dialpad"
        title={t(`kiosks.pin.${kind}.title`, {name: user.name})}
        text={t(`kiosks.pin.${kind}.text`)}
        confirmLabel={t(`kiosks.pin.${kind}.confirm`)}
        onConfirm={() => save(issuePin(user.id))}
      />
      {issued && !asking ? (
        <IssuedSheet issued={issued} onClose={reset} />
      ) : null}
    </>
  );
}

/** A person's PIN once there are kiosks. Until then, someone with no email leads to the first. */
export default function PersonPinRow({user}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {usesKiosks} = useSelector(selectOrg);
  if (!usesKiosks && (user.email || !user.active)) return null;
  return (
    <>
      <Divider />
      {usesKiosks ? (
        <IssueRow user={user} />
      ) : (
        <ListRow
          icon="tablet"
          label={t('kiosks.add')}
          detail={t('kiosks.needed')}
          onPress={() => navigate(ROUTES.KIOSK_FORM)}
        />
      )}
    </>
  );
}
