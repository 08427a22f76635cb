import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectKiosk} from '@redux/kioskSelectors';
import {joinFacts} from '@utils/wording';

/** A punch as its button names it, with the job that a Switch goes to. */
export default function usePunchName(punch) {
  const {t} = useTranslation();
  const {jobs} = useSelector(selectKiosk);
  const job = jobs.find(({id}) => id === punch?.jobId);
  return punch && joinFacts(t(`clock.action.${punch.kind}`), job?.name);
}
