import {countryOf, mainZoneOf} from '@utils/timeZones';

const SETS_BY_ZONE = {
  'America/Adak': ['us-ak'],
  'America/Anchorage': ['us-ak'],
  'America/Los_Angeles': ['us-ca', 'us-nv', 'us'],
  'America/Denver': ['us-co', 'us'],
  'America/Chicago': ['us', 'us-ky'],
  'America/New_York': ['us', 'us-ky'],
  'America/Vancouver': ['ca-bc'],
  'America/Whitehorse': ['ca-bc', 'standard'],
  'America/Edmonton': ['ca-ab', 'ca-bc'],
  'America/Atikokan': ['ca-on'],
  'America/Winnipeg': ['standard', 'ca-on'],
  'America/Toronto': ['ca-on', 'standard'],
};

const SCHEDULE_BY_COUNTRY = {
  US: 'two_weeks',
  CA: 'two_weeks',
  MX: 'half_month',
};

/** The rule sets of the places that keep a zone's time, the likeliest first. */
export const likelyRuleSets = zone =>
  SETS_BY_ZONE[mainZoneOf(zone)] ?? [
    countryOf(zone) === 'US' ? 'us' : 'standard',
  ];

export const likelySchedule = zone =>
  SCHEDULE_BY_COUNTRY[countryOf(zone)] ?? 'month';
