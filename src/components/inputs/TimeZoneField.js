import {wallClock} from '@punchwell/rules/calendar';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import useFormField from '@hooks/useFormField';
import useFormats from '@hooks/useFormats';
import useNow from '@hooks/useNow';
import {describeZone, zonesFrom} from '@utils/timeZones';
import {joinFacts} from '@utils/wording';
import SelectField from './SelectField';

// A component, so that only the zones on screen have their rules unpacked.
function ZoneDetail({zone, facts}) {
  const {clockTime} = useFormats();
  const time = clockTime(wallClock(useNow(), zone).slice(11, 16));
  return joinFacts(...facts, time);
}

function optionOf(zone, t, language) {
  const {city, time, country, keywords} = describeZone(zone, t, language);
  return {
    value: zone,
    label: city,
    keywords,
    detail: <ZoneDetail zone={zone} facts={[time, country]} />,
  };
}

export default function TimeZoneField({name, onChange, ...props}) {
  const {t, i18n} = useTranslation();
  const {value, error, setValue} = useFormField({name, onChange, ...props});
  const [options] = useState(() =>
    zonesFrom(value).map(zone => optionOf(zone, t, i18n.language)),
  );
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
