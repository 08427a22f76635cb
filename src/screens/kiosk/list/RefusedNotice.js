import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Notice from '@components/feedback/Notice';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import OptionRow from '@components/sheets/OptionRow';
import {useServices} from '@providers/RuntimeProvider';
import {selectKioskUnsent} from '@redux/kioskSelectors';
import {REFUSED} from '@redux/slices/punches';
import UnsentList from '../UnsentList';

function RefusedSheet({refused, onClose}) {
  const {t} = useTranslation();
  const {punches} = useServices();
  const [isNoted, setIsNoted] = useState(false);
  return (
    <ConfirmSheet
      visible
      danger
      icon="exclamation-thick"
      title={t('kiosk.refused.title', {count: refused.length})}
      text={t('kiosk.refused.text')}
      condition={
        <OptionRow
          role="checkbox"
          label={t('kiosk.refused.noted')}
          checked={isNoted}
          onPress={() => setIsNoted(!isNoted)}
        />
      }
      disabled={!isNoted}
      confirmLabel={t('common.remove')}
      onConfirm={() => punches.discard(refused)}
      onClose={onClose}>
      <UnsentList punches={refused} />
    </ConfirmSheet>
  );
}

/** Queued punches that the server turned down, such as those tapped after a deactivation. The time may still be owed. */
export default function RefusedNotice() {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const refused = useSelector(selectKioskUnsent).filter(
    ({status}) => status === REFUSED,
  );
  return refused.length > 0 ? (
    <>
      <Notice
        tone="yellow"
        title={t('kiosk.refused.title', {count: refused.length})}
        action={{label: t('kiosk.refused.see'), onPress: () => setIsOpen(true)}}
        style={styles.strip}
      />
      {isOpen ? (
        <RefusedSheet refused={refused} onClose={() => setIsOpen(false)} />
      ) : null}
    </>
  ) : null;
}

const styles = StyleSheet.create({
  strip: {borderRadius: 0, paddingHorizontal: 24},
});
