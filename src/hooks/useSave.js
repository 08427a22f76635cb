import {Refusal} from '@punchwell/rules/refusal';
import {useServices} from '@providers/RuntimeProvider';
import useFormats from './useFormats';

const OVERLAPS = ['entry_overlap', 'request_overlap', 'shift_overlap'];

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
      time: f.clockTime(details.time),
      endTime: details.endTime && f.clockTime(details.endTime),
    });

  return async mutation => {
    try {
      return await mutation.unwrap();
    } catch (error) {
      throw OVERLAPS.includes(error.code) ? readable(error) : error;
    } finally {
      sync.now();
    }
  };
}
