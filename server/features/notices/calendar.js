import {wholeMinutes} from '@punchwell/rules/calendar';
import ical from 'ical-generator';

const FILES = {
  PUBLISH: {filename: 'shifts.ics', status: 'CONFIRMED'},
  CANCEL: {filename: 'cancelled-shifts.ics', status: 'CANCELLED'},
};

/**
 * The attachment that puts `events` in a calendar (`PUBLISH`) or takes them out (`CANCEL`), in a
 * list that is empty if they are. Each is `{id, start, end, summary, location, description}`.
 */
export function calendarFiles({settings}, now, method, events) {
  if (events.length === 0) return [];
  const {filename, status} = FILES[method];
  const email = settings.MAIL_FROM.match(/[^\s<]*@[^\s>]*/g).at(-1);
  const calendar = ical({
    method,
    prodId: {company: 'Punchwell', product: 'Schedule'},
    events: events.map(event => ({
      ...event,
      status,
      stamp: now,
      organizer: {name: 'Punchwell', email},
      // A person's mails are minutes apart, and unlike a counter the time outlasts a restored backup.
      sequence: wholeMinutes(Date.parse(now)),
    })),
  });
  return [
    {
      filename,
      contentType: `text/calendar; charset=utf-8; method=${method}`,
      content: `${calendar}\r\n`,
    },
  ];
}
