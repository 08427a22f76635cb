import {wallClock} from '@punchwell/rules/calendar';
import moment from 'moment-timezone';
import {useState} from 'react';
import useFormField from '@hooks/useFormField';
import useFormats from '@hooks/useFormats';
import useNow from '@hooks/useNow';
import {joinFacts} from '@utils/wording';
import SelectField from './SelectField';

// A component, so that only the zones on screen have their rules unpacked.
function ZoneDetail({zone, region}) {
  const {clockTime} = useFormats();
  const time = clockTime(wallClock(useNow(), zone).slice(11, 16));
  return joinFacts(...region, time);
}

/** The zones in use today, without their old aliases: `first`, its country's others, then the rest. */
function zoneOptions(first) {
  const byCountry = moment.tz
    .countries()
    .map(country => moment.tz.zonesForCountry(country));
  const near = byCountry.find(zones => zones.includes(first)) ?? [];
  const zones = new Set([first, ...near, ...byCountry.flat().sort(), 'UTC']);
  return [...zones].filter(Boolean).map(zone => {
    const [city, ...region] = zone.replace(/_/g, ' ').split('/').reverse();
    return {
      value: zone,
      label: city,
      keywords: zone,
      detail: <ZoneDetail zone={zone} region={region} />,
    };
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
