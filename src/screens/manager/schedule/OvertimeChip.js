import {useTranslation} from 'react-i18next';
import Chips from '@components/badges/Chips';
import useFormats from '@hooks/useFormats';
import useOvertime from './useOvertime';

/** Draws nothing unless the person is planned into overtime that week. */
export default function OvertimeChip({person, week}) {
  const {t} = useTranslation();
  const f = useFormats();
  const minutes = useOvertime(person, week);
  const label = t('timesheets.amounts.overtime', {length: f.duration(minutes)});
  return <Chips chips={[minutes > 0 && {tone: 'violet', label}]} />;
}
