import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import SelectField from '@components/inputs/SelectField';
import useJobOptions from '@hooks/useJobOptions';

/** A person's jobs. Draws nothing until the organisation has named one. */
export default function JobsField() {
  const {t} = useTranslation();
  const {values, initialValues} = useFormikContext();
  const options = useJobOptions(initialValues.jobIds);
  if (options.length === 0) return null;

  return (
    <SelectField
      name="jobIds"
      multiple
      label={t('team.jobs.title')}
      placeholder={t('jobs.none')}
      hint={values.jobIds.length > 1 ? t('jobs.person.canSwitch') : null}
      options={options}
    />
  );
}
