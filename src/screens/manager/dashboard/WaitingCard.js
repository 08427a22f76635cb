import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import ListRow from '@components/cards/ListRow';
import RowGroup from '@components/cards/RowGroup';
import {ROUTES} from '@constants/routes';
import useFewNames from '@hooks/useFewNames';
import {selectReviewItems} from '@redux/reviewSelectors';

const ICONS = {
  corrections: 'clock-edit-outline',
  leave: 'calendar-account-outline',
  flagged: 'flag-outline',
  missed: 'calendar-remove-outline',
  routine: 'playlist-check',
};

const countOf = (group, items) =>
  items.flatMap(item =>
    group === 'flagged' ? item.entries : (item.shifts ?? item),
  ).length;

/** What is in the review list, by kind. */
export default function WaitingCard({now}) {
  const {t} = useTranslation();
  const whose = useFewNames();
  const navigation = useNavigation();
  const items = useSelector(state => selectReviewItems(state, now));
  const review = () =>
    navigation.navigate(ROUTES.TEAM_TIMESHEETS, {view: 'review'});

  return (
    <RowGroup title={t('team.waiting.title')}>
      {Object.entries(ICONS).map(([group, icon]) => {
        const waiting = items.filter(item => item.group === group);
        return waiting.length === 0 ? null : (
          <ListRow
            key={group}
            icon={icon}
            tone="yellow"
            label={t(`team.waiting.${group}`, {count: countOf(group, waiting)})}
            detail={whose(waiting)}
            onPress={review}
          />
        );
      })}
      {items.length === 0 ? (
        <ListRow icon="check" tone="green" label={t('team.waiting.none')} />
      ) : null}
    </RowGroup>
  );
}
