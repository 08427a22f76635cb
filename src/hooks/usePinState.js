import {addMs} from '@punchwell/rules/calendar';
import {ONE_TIME_PIN_MS} from '@punchwell/rules/kiosks';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectUsers} from '@redux/selectors';
import useFormats from './useFormats';
import useNow from './useNow';

/** A person's kiosk PIN in words, with when a manager last gave them one. */
export default function usePinState({pin, pinIssuedAt, pinIssuedBy}) {
  const {t} = useTranslation();
  const f = useFormats();
  const now = useNow();
  const issuer = useSelector(selectUsers)[pinIssuedBy];
  const hasExpired =
    pin === 'one_time' &&
    pinIssuedAt &&
    addMs(pinIssuedAt, ONE_TIME_PIN_MS) <= now;
  const lines = [
    t(`kiosks.pin.states.${hasExpired ? 'expired' : pin}`),
    pinIssuedAt &&
      t(issuer ? 'kiosks.pin.issuedBy' : 'kiosks.pin.issued', {
        name: f.name(issuer),
        date: f.dayMonth(pinIssuedAt),
      }),
  ];
  return lines.filter(Boolean).join('\n');
}
