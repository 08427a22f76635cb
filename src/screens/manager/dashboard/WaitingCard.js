import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import ListRow from '@components/cards/ListRow';
import RowGroup from '@components/cards/RowGroup';
import {ROUTES} from '@constants/routes';
import useFormats from '@hooks/useFormats';
import {selectReviewItems} from '@redux/reviewSelectors';
import {selectUsers} from '@redux/selectors';

const ICONS = {
  corrections: 'clock-edit-outline',
  leave: 'calendar-account-outline',
  flagged: 'flag-outline',
  routine: 'playlist-check',
};
const NAMES_SHOWN = 2;

const countOf = (group, items) =>
  (group === 'flagged' ? items.flatMap(item => item.entries) : items).length;

/** What is in the review list, by kind. */
export default function WaitingCard({now}) {
  const {t} = useTranslation();
  const f = useFormats();
  const navigation = useNavigation();
  const users = useSelector(selectUsers);
  const items = useSelector(state => selectReviewItems(state, now));
  const review = () =>
    navigation.navigate(ROUTES.TEAM_TIMESHEETS, {view: 'review'});

  function whose(waiting) {
    const ids = [...new Set(waiting.map(({userId}) => userId))];
    const shown = ids.slice(0, NAMES_SHOWN);
    const names = shown.map(id => f.name(users[id])).join(', ');
    const more = ids.length - shown.length;
    return more > 0 ? t('team.waiting.andMore', {names, more}) : names;
  }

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
