import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector, useStore} from 'react-redux';
import EmptyState from '@components/feedback/EmptyState';
import Screen from '@components/layout/Screen';
import {selectShift} from '@redux/scheduleSelectors';
import {selectUsers} from '@redux/selectors';
import {selectRequest, selectSyncedEntry} from '@redux/timesheetSelectors';

/** The id of the person whom a route is about, if any. */
function personOf(state, {userId, entryId, shiftId, requestId} = {}) {
  const request = requestId && selectRequest(state, requestId);
  const entry = entryId && selectSyncedEntry(state, entryId);
  const shift = shiftId && selectShift(state, shiftId);
  return userId ?? (entry || shift || request)?.userId;
}

/** Replaces a supervisor's open screen about someone who has since left their sites. */
export default function WithinReach({route, navigation, children}) {
  const {t} = useTranslation();
  const store = useStore();
  const [userId] = useState(() => personOf(store.getState(), route.params));
  const hasLeft = useSelector(state => userId && !selectUsers(state)[userId]);

  return hasLeft ? (
    <Screen title="" onBack={null}>
      <EmptyState
        picture="people"
        title={t('roles.outOfReach.title')}
        text={t('roles.outOfReach.text')}
        action={{
          label: t('common.close'),
          onPress: () => navigation.popToTop(),
        }}
      />
    </Screen>
  ) : (
    children
  );
}
