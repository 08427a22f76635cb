import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import SwitchField from './SwitchField';

/** The switch that lets an organisation's people clock in from a browser. */
export default function BrowserClockInField() {
  const {t} = useTranslation();
  const {values} = useFormikContext();
  return (
    <SwitchField
      name="browserClockIn"
      label={t('web.clockIn.label')}
      hint={t(`web.clockIn.${values.browserClockIn ? 'on' : 'off'}`)}
    />
  );
}
