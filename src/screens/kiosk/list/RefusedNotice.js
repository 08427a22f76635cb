import {DAY_MS, addMs} from '@punchwell/rules/calendar';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Notice from '@components/feedback/Notice';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import OptionRow from '@components/sheets/OptionRow';
import Text from '@components/text/Text';
import useFormats from '@hooks/useFormats';
import useNow from '@hooks/useNow';
import {useServices} from '@providers/RuntimeProvider';
import {selectKioskUnsent} from '@redux/kioskSelectors';
import {REFUSED} from '@redux/slices/punches';
import UnsentList from '../UnsentList';

// Anyone at the door could say that they are a manager, so the real one is given time to see it.
const KEPT_MS = 7 * DAY_MS;

function RefusedSheet({refused, onClose}) {
  const {t} = useTranslation();
  const {punches} = useServices();
  const [isNoted, setIsNoted] = useState(false);
  const f = useFormats();
  const keptUntil = addMs(refused.at(-1).at, KEPT_MS);
  const isKept = useNow() < keptUntil;
  return (
    <ConfirmSheet
      visible
      danger
      icon="exclamation-thick"
      title={t('kiosk.refused.title', {count: refused.length})}
      text={t('kiosk.refused.text')}
      condition={
        isKept ? (
          <Text variant="note" color="secondary" center>
            {t('kiosk.refused.stays', {date: f.date(keptUntil)})}
          </Text>
        ) : (
          <OptionRow
            role="checkbox"
            label={t('kiosk.refused.noted')}
            checked={isNoted}
            onPress={() => setIsNoted(!isNoted)}
          />
        )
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
