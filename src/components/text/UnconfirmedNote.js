import {ABOVE_REGULAR_CODES, minutesOf} from '@punchwell/rules/payCodes';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectOrg} from '@redux/selectors';
import Text from './Text';

/** Says that any overtime among `hours` is provisional, until the pay rules are confirmed. */
export default function UnconfirmedNote({hours, ...props}) {
  const {t} = useTranslation();
  const confirmedAt = useSelector(state => selectOrg(state).rulesConfirmedAt);
  if (confirmedAt || minutesOf(hours, ABOVE_REGULAR_CODES) === 0) return null;
  return (
    <Text variant="caption" color="secondary" {...props}>
      {t('hours.unconfirmed')}
    </Text>
  );
}
