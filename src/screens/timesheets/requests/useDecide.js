import useSave from '@hooks/useSave';
import {
  useDecideCorrectionMutation,
  useDecideSickDayMutation,
} from '@redux/endpoints/timesheets';
import {isSickDay} from '@redux/timesheetSelectors';

/** Gives `decide(request, answer)`, for corrections and sick days alike. */
export default function useDecide() {
  const save = useSave();
  const [decideCorrection] = useDecideCorrectionMutation();
  const [decideSickDay] = useDecideSickDayMutation();

  return (request, answer) => {
    const {id, revision} = request;
    return save(
      isSickDay(request)
        ? decideSickDay({id, ...answer})
        : decideCorrection({id, revision, ...answer}),
    );
  };
}
