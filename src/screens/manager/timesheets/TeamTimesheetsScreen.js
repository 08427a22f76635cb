import {weekOf, workDateOf} from '@punchwell/rules/payRules';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Pill from '@components/buttons/Pill';
import Segmented from '@components/controls/Segmented';
import FilterSheet from '@components/sheets/FilterSheet';
import {ROUTES} from '@constants/routes';
import useCan from '@hooks/useCan';
import useFormats from '@hooks/useFormats';
import useNow from '@hooks/useNow';
import usePeople from '@hooks/usePeople';
import useSelectorInView from '@hooks/useSelectorInView';
import {useServices} from '@providers/RuntimeProvider';
import {selectReviewItems, selectUndecidedItems} from '@redux/reviewSelectors';
import {selectOrg, selectUsers} from '@redux/selectors';
import PayrollView from '@screens/payroll/PayrollView';
import ReviewList from './ReviewList';
import TeamHours from './TeamHours';

export default function TeamTimesheetsScreen({navigation, route}) {
  const {view = 'hours', userId: chosenId} = route.params ?? {};
  const {t} = useTranslation();
  const f = useFormats();
  const {sync} = useServices();
  const now = useNow();
  const reviews = useCan('review');
  const runsPayroll = useCan('runPayroll');
  const org = useSelector(selectOrg);
  const person = useSelector(state => selectUsers(state)[chosenId]);
  const userId = person?.id ?? null;
  const {people, options} = usePeople();
  const [date, setDate] = useState(null);
  const [filtering, setFiltering] = useState(false);

  const today = workDateOf(org, now);
  const week = weekOf(org, date ?? today);
  // A bookkeeper decides nothing, but must see whose hours may still change.
  const selectItems = reviews ? selectReviewItems : selectUndecidedItems;
  const allItems = useSelectorInView(state => selectItems(state, now));
  const items = useMemo(
    () => allItems.filter(item => !userId || item.userId === userId),
    [allItems, userId],
  );

  const title = t('common.tabs.timesheets');
  const views = reviews ? (
    <Segmented
      label={title}
      options={[
        {value: 'hours', label: t('timesheets.team.hours')},
        {
          value: 'review',
          label: t('timesheets.team.review'),
          badge: items.length,
        },
        runsPayroll && {value: 'payroll', label: t('roles.payroll')},
      ].filter(Boolean)}
      value={view}
      onChange={next => navigation.setParams({view: next})}
    />
  ) : null;
  if (view === 'payroll' && runsPayroll) {
    return <PayrollView frame={{title, top: views}} />;
  }

  const frame = {
    title,
    onRefresh: sync.now,
    actions: [
      reviews &&
        view === 'hours' && {
          icon: 'calendar-plus',
          label: t('leave.enter.title'),
          onPress: () =>
            navigation.navigate(ROUTES.LEAVE_FORM, {
              type: 'holiday',
              date: week.from <= today && today <= week.to ? today : week.from,
              userIds: userId ? [userId] : [],
            }),
        },
      {
        icon: person ? 'account-filter' : 'account-filter-outline',
        label: t('timesheets.team.filter'),
        onPress: () => setFiltering(true),
      },
    ],
    top: (reviews || person) && (
      <>
        {views}
        {person ? (
          <Pill
            icon="close"
            label={f.name(person)}
            aria-label={t('timesheets.team.clearFilter', {
              name: f.name(person),
            })}
            onPress={() => navigation.setParams({userId: null})}
          />
        ) : null}
      </>
    ),
  };

  return (
    <>
      {view === 'review' ? (
        <ReviewList frame={frame} items={items} />
      ) : (
        <TeamHours
          frame={frame}
          week={week}
          today={today}
          onWeek={setDate}
          people={people}
          userId={userId}
          items={items}
        />
      )}
      <FilterSheet
        visible={filtering}
        onClose={() => setFiltering(false)}
        title={t('timesheets.team.filter')}
        allLabel={t('timesheets.everyone')}
        options={options}
        value={userId}
        onSelect={id => navigation.setParams({userId: id})}
      />
    </>
  );
}
