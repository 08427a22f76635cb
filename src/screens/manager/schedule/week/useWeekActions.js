import {addDays} from '@punchwell/rules/calendar';
import {obstacleTo} from '@punchwell/rules/planning';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import ButtonRow from '@components/buttons/ButtonRow';
import useSelectorInView from '@hooks/useSelectorInView';
import useToday from '@hooks/useToday';
import {selectPlanTeam} from '@redux/planSelectors';
import {selectPlanList} from '@redux/scheduleSelectors';
import {selectOrg} from '@redux/selectors';
import {weekAround} from '../useScheduleWeek';
import CopySheet from './CopySheet';
import {DiscardSheet, PublishSheet} from './DraftSheets';
import SkippedSheet from './SkippedSheet';

/** Gives the function that counts the shifts in a date's week, of the site or the person on show. */
function useWeekCount(scope) {
  const org = useSelector(selectOrg);
  const all = useSelectorInView(selectPlanList);
  const isInScope = shift =>
    ['userId', 'siteId'].every(name =>
      [undefined, shift[name]].includes(scope[name]),
    );
  return date => {
    const {holds} = weekAround(org, date);
    return all.filter(shift => holds(shift) && isInScope(shift)).length;
  };
}

/**
 * The copy that is most likely wanted: to the first week, from the one on show, that isn't over and
 * has under half the shifts of the week before. It is of that week, or of the one on show if it is over.
 */
function likelyCopy(week, today, countIn) {
  const isPlanned = from =>
    countIn(from) > 0 && 2 * countIn(from) >= countIn(addDays(from, -7));
  let to = week.from;
  while (addDays(to, 6) < today || isPlanned(to)) to = addDays(to, 7);
  return {from: week.to < today ? week.from : addDays(to, -7), to};
}

/**
 * Copying, publishing and discarding for what `useScheduleWeek` shows: the `copy` action, the
 * screen's `footer` and its `sheets`. `whose` names the site or the person on show, if it is one.
 */
export default function useWeekActions(shown, whose) {
  const {t} = useTranslation();
  const {week, editable, scope, goTo} = shown;
  const team = useSelector(selectPlanTeam);
  const today = useToday();
  const countIn = useWeekCount(scope);
  const invitesCopy =
    shown.isHere &&
    shown.shifts.length === 0 &&
    week.to >= today &&
    countIn(addDays(week.from, -7)) > 0;
  const [sheet, setSheet] = useState(null);
  const [copied, setCopied] = useState(null);
  const drafts = useMemo(() => editable.filter(({draft}) => draft), [editable]);
  const ready = useMemo(
    () => drafts.filter(draft => !obstacleTo(draft, team)),
    [drafts, team],
  );
  // Their drafts can go while these two sheets are open.
  if ({publish: ready, discard: drafts}[sheet]?.length === 0) setSheet(null);
  const about = {week, scope, whose, onClose: () => setSheet(null)};

  function onCopied(date, result) {
    goTo(date);
    if (result.skipped.length > 0) setCopied(result);
  }

  const footer =
    drafts.length > 0 ? (
      <ButtonRow uneven>
        <Button
          kind="secondary"
          label={t('schedule.discard.action')}
          onPress={() => setSheet('discard')}
        />
        {ready.length > 0 ? (
          <Button
            label={t('schedule.publish.action', {count: ready.length})}
            onPress={() => setSheet('publish')}
          />
        ) : null}
      </ButtonRow>
    ) : (
      invitesCopy && (
        <Button
          icon="content-copy"
          label={t('schedule.copy.last')}
          onPress={() => setSheet('copy')}
        />
      )
    );

  return {
    copy: {
      icon: 'content-copy',
      label: t('schedule.copy.title'),
      onPress: () => setSheet('copy'),
    },
    footer,
    sheets: (
      <>
        {sheet === 'copy' ? (
          <CopySheet
            {...about}
            likely={likelyCopy(week, today, countIn)}
            onCopied={onCopied}
          />
        ) : null}
        {sheet === 'publish' ? (
          <PublishSheet {...about} drafts={drafts} ready={ready} />
        ) : null}
        {sheet === 'discard' ? (
          <DiscardSheet {...about} drafts={drafts} />
        ) : null}
        {copied && !sheet ? (
          <SkippedSheet {...copied} onClose={() => setCopied(null)} />
        ) : null}
      </>
    ),
  };
}
