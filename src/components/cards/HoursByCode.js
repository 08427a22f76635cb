import {useTranslation} from 'react-i18next';
import useFormats from '@hooks/useFormats';
import FactRow from './FactRow';

/** A row for each line of `hours`: the pay code's name, and its minutes as `format` writes them. */
export default function HoursByCode({hours, format}) {
  const {t} = useTranslation();
  const f = useFormats();
  const write = format ?? f.duration;
  return hours.map(({code, minutes}) => (
    <FactRow key={code} label={t(`payCodes.${code}`)} value={write(minutes)} />
  ));
}
