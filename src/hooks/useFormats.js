import {createSelector} from '@reduxjs/toolkit';
import {useSelector} from 'react-redux';
import {useDevice} from '@providers/RuntimeProvider';
import {selectLanguage, selectOrg} from '@redux/selectors';
import {createFormats} from '@utils/formats';

const selectFormats = createSelector(
  [
    (state, locale) => locale,
    selectLanguage,
    state => selectOrg(state)?.timeZone,
    // The phone's settings may have changed while the app was away.
    state => state.connection.foreground,
  ],
  (locale, language, timeZone) =>
    createFormats({
      language,
      timeZone: timeZone ?? locale.timeZone(),
      uses24Hour: locale.uses24Hour(),
    }),
);

/** One shared set of formats, in the organisation's zone and the phone's 12- or 24-hour form. */
export default function useFormats() {
  const {locale} = useDevice();
  return useSelector(state => selectFormats(state, locale));
}
