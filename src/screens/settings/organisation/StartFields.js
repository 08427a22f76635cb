import {weekOf} from '@punchwell/rules/payRules';
import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import DateField from '@components/inputs/DateField';
import SegmentedField from '@components/inputs/SegmentedField';
import TextField from '@components/inputs/TextField';
import SectionTitle from '@components/text/SectionTitle';
import useFormats from '@hooks/useFormats';

/** From which week the rules in the form apply. */
export default function StartFields({org, nextWeek}) {
  const {t} = useTranslation();
  const f = useFormats();
  const {values, setErrors} = useFormikContext();
  const {backdated, fromWeek} = values;

  return (
    <>
      <SectionTitle title={t('timesheets.org.start')} />
      <SegmentedField
        name="backdated"
        onChange={() => setErrors({})}
        label={t('timesheets.org.applyFrom')}
        hint={
          backdated
            ? t('timesheets.org.earlierHint')
            : t('timesheets.org.nextWeekHint', {date: f.fullDate(nextWeek)})
        }
        options={[
          {value: false, label: t('timesheets.org.nextWeek')},
          {value: true, label: t('timesheets.org.earlier')},
        ]}
      />
      {backdated ? (
        <>
          <DateField
            name="fromWeek"
            label={t('timesheets.org.fromWeek')}
            hint={t('timesheets.org.fromWeekHint', {
              date: f.fullDate(weekOf(org, fromWeek).from),
            })}
          />
          <TextField
            name="reason"
            multiline
            label={t('common.reason')}
            hint={t('timesheets.org.reasonHint')}
          />
        </>
      ) : null}
    </>
  );
}
