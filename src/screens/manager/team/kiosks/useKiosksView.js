import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import RowGroup from '@components/cards/RowGroup';
import EmptyState from '@components/feedback/EmptyState';
import NotLoaded from '@components/feedback/NotLoaded';
import {ROUTES} from '@constants/routes';
import useOpener from '@hooks/useOpener';
import {selectOrg} from '@redux/selectors';
import KioskRow from './KioskRow';
import useKiosks from './useKiosks';

function Item({kiosk}) {
  const opener = useOpener(ROUTES.KIOSK_DETAIL, {kioskId: kiosk.id});
  return (
    <RowGroup>
      <KioskRow kiosk={kiosk} {...opener} />
    </RowGroup>
  );
}

const renderItem = ({item}) => <Item kiosk={item} />;

const endedLast = (a, b) => Boolean(a.endedAt) - Boolean(b.endedAt);

/** The Kiosks part of the Team tab, or null until the organisation has made one. */
export default function useKiosksView({isChosen}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {usesKiosks} = useSelector(selectOrg);
  const query = useKiosks({skip: !usesKiosks || !isChosen});
  if (!usesKiosks) return null;

  const add = {
    icon: 'plus',
    label: t('kiosks.add'),
    onPress: () => navigate(ROUTES.KIOSK_FORM),
  };
  return {
    add,
    refresh: query.refetch,
    list: {
      data: [...(query.data ?? [])].sort(endedLast),
      renderItem,
      ListEmptyComponent: query.data ? (
        <EmptyState
          picture="kiosk"
          title={t('kiosks.none')}
          text={t('kiosks.about')}
          action={add}
        />
      ) : (
        <NotLoaded query={query} />
      ),
    },
  };
}
