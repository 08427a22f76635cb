import {workDateOf} from '@punchwell/rules/payRules';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Notice from '@components/feedback/Notice';
import {ROUTES} from '@constants/routes';
import useFormats from '@hooks/useFormats';
import useNow from '@hooks/useNow';
import {selectDraftsDue, selectShiftsToFix} from '@redux/planSelectors';
import {selectOrg} from '@redux/selectors';

/** Shifts that can't be worked as planned, and drafts that are due and aren't among those `shown`. */
export default function ScheduleNotices({shown, style}) {
  const {t} = useTranslation();
  const f = useFormats();
  const {navigate} = useNavigation();
  const now = useNow();
  const org = useSelector(selectOrg);
  const toFix = useSelector(state => selectShiftsToFix(state, now)).length;
  const isShown = draft =>
    shown?.week.holds(draft) &&
    [undefined, draft.siteId].includes(shown.scope.siteId);
  const due = useSelector(state => selectDraftsDue(state, now)).filter(
    draft => !isShown(draft),
  );
  const date = due.length > 0 && workDateOf(org, due[0].start);

  return (
    <>
      {toFix > 0 ? (
        <Notice
          tone="coral"
          action={{
            label: t('schedule.fix.notice', {count: toFix}),
            onPress: () => navigate(ROUTES.SHIFTS_TO_FIX),
          }}
          style={style}
        />
      ) : null}
      {date ? (
        <Notice
          tone="yellow"
          text={t('schedule.due.text', {day: f.longDay(date)})}
          action={{
            label: t('schedule.due.action'),
            onPress: () =>
              navigate(
                ROUTES.TABS,
                {screen: ROUTES.SCHEDULE_BUILDER, params: {date}},
                {pop: true},
              ),
          }}
          style={style}
        />
      ) : null}
    </>
  );
}
