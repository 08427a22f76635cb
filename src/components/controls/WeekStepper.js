import {addDays} from '@punchwell/rules/calendar';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import PickerSheet from '@components/sheets/PickerSheet';
import useFormats from '@hooks/useFormats';
import useToday from '@hooks/useToday';
import Stepper from './Stepper';

/** Steps through weeks or jumps to a date. `onChange` gets a date in the wanted week. */
export default function WeekStepper({
  from,
  to = addDays(from, 6),
  max,
  onChange,
}) {
  const {t} = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const [jumping, setJumping] = useState(false);
  const current = from <= today && today <= to;

  return (
    <>
      <Stepper
        range={formats.dateRange(from, to)}
        caption={current && t('common.week.current')}
        previous={{
          label: t('common.week.previous'),
          onPress: () => onChange(addDays(from, -1)),
        }}
        next={{
          label: t('common.week.next'),
          disabled: to >= max,
          onPress: () => onChange(addDays(to, 1)),
        }}
        jump={{label: t('common.week.jump'), onPress: () => setJumping(true)}}
      />
      <PickerSheet
        visible={jumping}
        onClose={() => setJumping(false)}
        title={t('common.week.jump')}
        mode="date"
        value={current ? today : from}
        shortcut={{label: t('common.today'), value: today}}
        onPick={date => onChange(date > max ? max : date)}
      />
    </>
  );
}
