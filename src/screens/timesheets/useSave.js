import {Refusal} from '@punchwell/rules/refusal';
import useFormats from '@hooks/useFormats';
import {useServices} from '@providers/RuntimeProvider';

/**
 * Awaits a change to the record, then syncs: a change can move other entries' overtime, and a
 * refusal may mean that this phone is behind.
 */
export default function useSave() {
  const {sync} = useServices();
  const f = useFormats();

  const readable = ({code, details}) =>
    new Refusal(code, {
      date: f.dayMonth(details.date),
      time: f.clockTime(details.time),
    });

  return async mutation => {
    try {
      return await mutation.unwrap();
    } catch (error) {
      throw error.code === 'entry_overlap' ? readable(error) : error;
    } finally {
      sync.now();
    }
  };
}
