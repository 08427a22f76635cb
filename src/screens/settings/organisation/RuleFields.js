import {useTranslation} from 'react-i18next';
import NumberField from '@components/inputs/NumberField';
import SelectField from '@components/inputs/SelectField';
import TimeZoneField from '@components/inputs/TimeZoneField';
import SectionTitle from '@components/text/SectionTitle';
import useFormats from '@hooks/useFormats';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

export default function RuleFields() {
  const {t} = useTranslation();
  const f = useFormats();
  const rule = name => ({
    name,
    label: t(`timesheets.org.rules.${name}`),
    hint: t(`timesheets.org.hints.${name}`),
  });

  return (
    <>
      <SectionTitle title={t('timesheets.org.payRules')} />
      <NumberField {...rule('overtimeDailyHours')} unit="h" />
      <NumberField {...rule('overtimeWeeklyHours')} unit="h" />
      <NumberField {...rule('paidBreakMaxMin')} integer unit="min" />
      <SelectField
        {...rule('weekStartDay')}
        options={WEEKDAYS.map(value => ({value, label: f.weekdayName(value)}))}
      />
      <TimeZoneField {...rule('timeZone')} />
    </>
  );
}
