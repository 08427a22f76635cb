import useSave from '@hooks/useSave';
import {useDecideLeaveMutation} from '@redux/endpoints/leave';
import {useDecideCorrectionMutation} from '@redux/endpoints/timesheets';
import {isLeave} from '@redux/timesheetSelectors';

/** Gives `decide(request, answer)`, for a correction or for leave with the hours that it shows. */
export default function useDecide() {
  const save = useSave();
  const [decideCorrection] = useDecideCorrectionMutation();
  const [decideLeave] = useDecideLeaveMutation();

  return (request, answer) => {
    const {id, revision} = request;
    return save(
      isLeave(request)
        ? decideLeave({
            id,
            days: request.days.map(({date, minutes}) => ({date, minutes})),
            ...answer,
          })
        : decideCorrection({id, revision, ...answer}),
    );
  };
}
