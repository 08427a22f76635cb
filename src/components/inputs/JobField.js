import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import useJobOptions from '@hooks/useJobOptions';
import SelectField from './SelectField';

/** The form's `jobId`, with the jobs of `person` first. Draws nothing if there are no jobs. */
export default function JobField({person, noneLabel}) {
  const {t} = useTranslation();
  const options = useJobOptions([useFormikContext().initialValues.jobId]);
  const isTheirs = ({value}) => Boolean(person?.jobIds.includes(value));
  if (options.length === 0) return null;

  return (
    <SelectField
      name="jobId"
      label={t('jobs.job')}
      options={[
        ...options.sort((a, b) => isTheirs(b) - isTheirs(a)),
        {value: null, label: noneLabel ?? t('jobs.none')},
      ]}
    />
  );
}
