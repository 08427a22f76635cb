import {useTranslation} from 'react-i18next';
import {useServices} from '@providers/RuntimeProvider';
import {lateClockOutKey} from '@redux/leavingSelectors';
import {WAITING} from '@redux/slices/punches';
import {toast} from '@utils/toast';

/** Gives the function that asks a manager for an entry's real end, and says that it has. */
export default function useAskForEnd(entry) {
  const {t} = useTranslation();
  const {punches} = useServices();

  return async request => {
    const {status} = await punches.askForEnd(entry, {
      note: t('clock.news.forgotOut'),
      ...request,
    });
    // Should a manager turn out to have ended it already, they have said when they left.
    await punches.dismissNotice(lateClockOutKey(entry));
    toast.info(t(status === WAITING ? 'clock.left.saved' : 'clock.left.sent'));
  };
}
