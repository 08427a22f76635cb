import {departureOf} from '@punchwell/rules/privacy';
import {createSelector} from '@reduxjs/toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import ListRow from '@components/cards/ListRow';
import {selectMe, selectUsers} from '@redux/selectors';
import DeleteAccountSheet from './DeleteAccountSheet';
import LastManagerSheet from './LastManagerSheet';
import {SCOPE_ICONS} from './looks';

const selectDeparture = createSelector(
  [selectMe, selectUsers],
  (me, users) => me && departureOf(me, Object.values(users)),
);

function DepartureSheet({onClose}) {
  const departure = useSelector(selectDeparture);
  return departure === 'lastManager' ? (
    <LastManagerSheet onClose={onClose} />
  ) : (
    // If the stakes change while it is open, the tick is asked for again.
    <DeleteAccountSheet
      key={departure}
      departure={departure}
      onClose={onClose}
    />
  );
}

export default function DeleteAccountRow({detail}) {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        danger
        icon={SCOPE_ICONS.account}
        label={t('privacy.erasures.account.action')}
        detail={detail}
        onPress={() => setOpen(true)}
      />
      {open ? <DepartureSheet onClose={() => setOpen(false)} /> : null}
    </>
  );
}
