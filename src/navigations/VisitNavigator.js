import {useEffect, useEffectEvent} from 'react';
import {useSelector} from 'react-redux';
import {ROUTES} from '@constants/routes';
import {selectHasSynced, selectMe, selectUserId} from '@redux/selectors';
import {selectAccountReceipt} from '@redux/slices/privacy';
import ChangePinScreen from '@screens/kiosk/visit/ChangePinScreen';
import VisitFrame from '@screens/kiosk/visit/VisitFrame';
import VisitScreen from '@screens/kiosk/visit/VisitScreen';
import FirstFetch from '@screens/session/FirstFetch';
import ReceiptScreen from '@screens/settings/privacy/ReceiptScreen';
import KioskStack from './KioskStack';
import {SCREENS} from './screens';

const screensOf = (...routes) =>
  Object.fromEntries(routes.map(route => [route, SCREENS[route]]));

const PRIVACY = screensOf(ROUTES.PRIVACY, ROUTES.DELETION_RECEIPT);

const EVERYTHING = {
  [ROUTES.KIOSK_VISIT]: () => VisitScreen,
  [ROUTES.KIOSK_PIN]: () => ChangePinScreen,
  ...PRIVACY,
  ...screensOf(
    ROUTES.TIMESHEET,
    ROUTES.SCHEDULE,
    ROUTES.PAYSLIP,
    ROUTES.ENTRY_DETAIL,
    ROUTES.CORRECTION_REQUEST,
    ROUTES.REQUEST_DETAIL,
    ROUTES.LEAVE_FORM,
    ROUTES.FACE_ENROLMENT,
  ),
};

/** A person's own screens at a kiosk. Someone who has left the employer has only their data. */
export default function VisitNavigator({user, allows, onLeave}) {
  const receipt = useSelector(selectAccountReceipt);
  const isSignedIn = Boolean(useSelector(selectUserId));
  const isLoaded = useSelector(state =>
    allows === 'privacy' ? Boolean(selectMe(state)) : selectHasSynced(state),
  );

  const leave = useEffectEvent(onLeave);
  const isOver = !isSignedIn && !receipt;
  useEffect(() => {
    if (isOver) leave();
  }, [isOver]);

  function content() {
    if (receipt) {
      return (
        <KioskStack key="receipt">
          <ReceiptScreen
            navigation={{goBack: onLeave}}
            route={{params: {receipt}}}
          />
        </KioskStack>
      );
    }
    if (!isLoaded) return isOver ? null : <FirstFetch />;
    return <KioskStack screens={allows === 'privacy' ? PRIVACY : EVERYTHING} />;
  }

  return (
    <VisitFrame user={user} onDone={onLeave}>
      {content()}
    </VisitFrame>
  );
}
