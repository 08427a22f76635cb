import {Refusal} from '@punchwell/rules/refusal';
import {useServices} from '@providers/RuntimeProvider';
import useFormats from './useFormats';

/** The refusals whose texts have dates or times. */
const DATED = [
  'entry_overlap',
  'request_overlap',
  'shift_overlap',
  'leave_overlap',
  'leave_worked',
  'leave_too_long',
];

/**
 * Awaits a change to the record, then syncs: a change can move other entries' overtime, and a
 * refusal may mean that this phone is behind.
 */
export default function useSave() {
  const {sync} = useServices();
  const f = useFormats();

  const readable = ({code, details}) =>
    new Refusal(code, {
      ...details,
      date: f.dayMonth(details.date),
      time: details.time && f.clockTime(details.time),
      endTime: details.endTime && f.clockTime(details.endTime),
    });

  return async mutation => {
    try {
      return await mutation.unwrap();
    } catch (error) {
      throw DATED.includes(error.code) ? readable(error) : error;
    } finally {
      sync.now();
    }
  };
}
