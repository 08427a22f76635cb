import moment from 'moment-timezone';
import {useState} from 'react';
import useFormField from '@hooks/useFormField';
import SelectField from './SelectField';

/** The zones that countries use today, which leaves out the old aliases, with `first` on top. */
function zoneOptions(first) {
  const inUse = moment.tz
    .countries()
    .flatMap(country => moment.tz.zonesForCountry(country));
  return [...new Set([first, ...inUse.sort(), 'UTC'])]
    .filter(Boolean)
    .map(zone => {
      const [city, ...region] = zone.replace(/_/g, ' ').split('/').reverse();
      return {value: zone, label: city, detail: region.join(', ')};
    });
}

export default function TimeZoneField({name, onChange, ...props}) {
  const {value, error, setValue} = useFormField({name, onChange, ...props});
  const [options] = useState(() => zoneOptions(value));
  return (
    <SelectField
      icon="earth"
      {...props}
      options={options}
      value={value}
      error={error}
      onChange={setValue}
    />
  );
}
