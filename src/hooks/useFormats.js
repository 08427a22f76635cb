import {toInstant} from '@punchwell/rules/calendar';
import {rulesOn, workDateOf} from '@punchwell/rules/payRules';
import {createSelector} from '@reduxjs/toolkit';
import {useSelector} from 'react-redux';
import {useDevice} from '@providers/RuntimeProvider';
import {selectKiosk} from '@redux/kioskSelectors';
import {selectForeground, selectLanguage, selectOrg} from '@redux/selectors';
import {createFormats} from '@utils/formats';

/** A new zone may apply only from next week, so this is the one in force today. */
function selectZone(state, {clock}) {
  const org = selectOrg(state);
  return org?.pastRules.length
    ? rulesOn(org, workDateOf(org, toInstant(clock.now()))).timeZone
    : (org ?? selectKiosk(state)?.org)?.timeZone;
}

const selectFormats = createSelector(
  [
    (state, device) => device,
    selectLanguage,
    selectZone,
    // The phone's settings may have changed while the app was away.
    selectForeground,
  ],
  ({locale, clock}, language, timeZone) =>
    createFormats({
      language,
      timeZone: timeZone ?? locale.timeZone(),
      uses24Hour: locale.uses24Hour(),
      country: locale.country(),
      clock,
    }),
);

/** One shared set of formats, in the organisation's zone and the phone's clock style. */
export default function useFormats() {
  const device = useDevice();
  return useSelector(state => selectFormats(state, device));
}
