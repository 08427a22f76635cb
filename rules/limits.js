/** Field limits, read by the app's forms and the server's route schemas alike. */
export const LIMITS = {
  name: {max: 100},
  payrollId: {max: 40},
  email: {max: 254},
  note: {max: 1000},
  reason: {max: 500},
  lat: {min: -90, max: 90},
  lng: {min: -180, max: 180},
  radiusM: {min: 50, max: 2000},
  siteIds: {max: 200},
  jobIds: {max: 100},
  holders: {max: 20000},
  importRows: {max: 20000},
  importBytes: {max: 10 * 1024 * 1024},
  breaks: {max: 50},
  tries: {max: 20},
  overtimeDailyHours: {min: 0, max: 24},
  overtimeWeeklyHours: {min: 0, max: 168},
  doubleDailyHours: {min: 0, max: 24},
  paidBreakMaxMin: {min: 0, max: 60},
  photoBytes: {max: 204800},
  clientId: {max: 100},
  acceptIds: {max: 500},
  rangeDays: {max: 3660},
  shiftHours: {max: 72},
  leaveDays: {max: 184},
  leaveMinutes: {min: 0, max: 1440},
  leavePeople: {min: 1, max: 1000},
  leaveRows: {max: 10000},
};

export const LANGUAGES = ['en', 'es'];
export const REMINDER_LEADS_MIN = [15, 30, 60];
export const CODE_LENGTH = 6;
/** With no vowels, it spells no word and has no letter that reads as a digit. */
export const LONG_CODE = {length: 12, letters: 'BCDFGHJKLMNPQRSTVWXZ'};
