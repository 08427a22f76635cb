import {addDays} from '@punchwell/rules/calendar';
import {obstacleTo} from '@punchwell/rules/planning';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import Row from '@components/layout/Row';
import makeStyles from '@hooks/makeStyles';
import useToday from '@hooks/useToday';
import {selectPlanTeam} from '@redux/planSelectors';
import {selectPlanList} from '@redux/scheduleSelectors';
import {selectOrg} from '@redux/selectors';
import {weekAround} from '../useScheduleWeek';
import CopySheet from './CopySheet';
import {DiscardSheet, PublishSheet} from './DraftSheets';
import SkippedSheet from './SkippedSheet';

/** Whether the week on show is an empty one, still to come, after one that has shifts. */
function useInvitesCopy({week, shifts, isHere, scope}) {
  const org = useSelector(selectOrg);
  const all = useSelector(selectPlanList);
  const today = useToday();
  if (!isHere || shifts.length > 0 || week.to < today) return false;
  const before = weekAround(org, addDays(week.from, -7));
  const isInScope = shift =>
    ['userId', 'siteId'].every(name =>
      [undefined, shift[name]].includes(scope[name]),
    );
  return all.some(shift => before.holds(shift) && isInScope(shift));
}

/**
 * Copying, publishing and discarding for what `useScheduleWeek` shows: the `copy` action, the
 * screen's `footer` and its `sheets`. `whose` names the site or the person on show, if it is one.
 */
export default function useWeekActions(shown, whose) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {week, editable, scope, goTo} = shown;
  const team = useSelector(selectPlanTeam);
  const invitesCopy = useInvitesCopy(shown);
  const [sheet, setSheet] = useState(null);
  const [copied, setCopied] = useState(null);
  const drafts = useMemo(() => editable.filter(({draft}) => draft), [editable]);
  const ready = useMemo(
    () => drafts.filter(draft => !obstacleTo(draft, team)),
    [drafts, team],
  );
  const about = {week, scope, whose, onClose: () => setSheet(null)};

  function onCopied(date, result) {
    goTo(date);
    if (result.skipped.length > 0) setCopied(result);
  }

  const footer =
    drafts.length > 0 ? (
      <Row wrap>
        <Button
          kind="secondary"
          label={t('schedule.discard.action')}
          onPress={() => setSheet('discard')}
          style={styles.side}
        />
        {ready.length > 0 ? (
          <Button
            label={t('schedule.publish.action', {count: ready.length})}
            onPress={() => setSheet('publish')}
            style={styles.main}
          />
        ) : null}
      </Row>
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
            isEmpty={editable.length === 0}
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

const useStyles = makeStyles(() => ({
  side: {flexGrow: 1},
  main: {flexGrow: 4},
}));
