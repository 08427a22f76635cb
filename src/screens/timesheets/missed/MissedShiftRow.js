import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Chips from '@components/badges/Chips';
import ListRow from '@components/cards/ListRow';
import ErrorNotice from '@components/feedback/ErrorNotice';
import OptionsSheet from '@components/sheets/OptionsSheet';
import useFormatsOn from '@hooks/useFormatsOn';
import useWorkName from '@hooks/useWorkName';
import {joinFacts} from '@utils/wording';
import useMissedChoices from './useMissedChoices';

const TONES = {missed: 'yellow', absent: 'slate'};

/** A shift that nobody worked, under its date if `dated` or else with its state. It opens what can be done about it. */
export default function MissedShiftRow({shift, dated}) {
  const {t} = useTranslation();
  const nameOf = useWorkName();
  const [choosing, setChoosing] = useState(false);
  const {choices, marking, date} = useMissedChoices(shift);
  const f = useFormatsOn(date);
  const {start, end, attendance} = shift;
  const times = f.timeRange(start, end);
  const state = {
    tone: TONES[attendance],
    label: t(`attendance.states.${attendance}`),
  };

  return (
    <>
      <ListRow
        icon={dated ? null : 'calendar-remove-outline'}
        label={dated ? f.day(date) : t('attendance.planned', {times})}
        detail={joinFacts(dated && times, nameOf(shift))}
        onPress={choices.length > 0 ? () => setChoosing(true) : undefined}>
        {dated ? null : <Chips chips={[state]} />}
      </ListRow>
      <ErrorNotice error={marking.error} />
      <OptionsSheet
        visible={choosing}
        onClose={() => setChoosing(false)}
        title={joinFacts(f.day(date), state.label)}
        subtitle={joinFacts(times, nameOf(shift))}
        options={choices.map(({icon, label}, value) => ({icon, label, value}))}
        onSelect={index => choices[index].onPress()}
      />
    </>
  );
}
