import {useTranslation} from 'react-i18next';
import SegmentedField from '@components/inputs/SegmentedField';
import useFormats from '@hooks/useFormats';

/** Asks which is meant of a time that happens twice. Draws nothing for any other time. */
export default function TurnChoice({typed, point, onChange}) {
  const {t} = useTranslation();
  const f = useFormats();
  return point.repeated ? (
    <SegmentedField
      label={t('timesheets.times.which', {time: f.clockTime(typed.time)})}
      options={[
        {value: 0, label: t('timesheets.times.first')},
        {value: 1, label: t('timesheets.times.second')},
      ]}
      value={typed.turn}
      onChange={turn => onChange({...typed, turn})}
    />
  ) : null;
}
