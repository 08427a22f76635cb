import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import NumberField from '@components/inputs/NumberField';

/** A form's `each`: one figure for all of a range's working days, in place of any typed for them. */
export default function EachDayField(props) {
  const {t} = useTranslation();
  const {setFieldValue} = useFormikContext();
  return (
    <NumberField
      name="each"
      unit="h"
      label={t('leave.form.each')}
      hint={t('leave.form.eachHint')}
      onChange={() => setFieldValue('hours', {})}
      {...props}
    />
  );
}
