import {MINUTE_MS, msBetween} from '@punchwell/rules/calendar';
import {CUT_SHORT, NOT_APPLIED, PROPOSED} from '@punchwell/rules/punch/effects';
import {ASK_MANAGER, SWITCH} from '@punchwell/rules/punches';
import {wholeSecond} from '@punchwell/rules/wholeSeconds';
import {useTranslation} from 'react-i18next';
import Chips from '@components/badges/Chips';
import ListRow from '@components/cards/ListRow';
import RowGroup from '@components/cards/RowGroup';
import useFormatsOn from '@hooks/useFormatsOn';

const UNUSUAL_OUTCOMES = [CUT_SHORT, NOT_APPLIED, PROPOSED];

// Every Switch moves back a few seconds, to a whole worked minute.
const wasMoved = ({kind, tappedAt, recordedAt}) =>
  kind === SWITCH
    ? Math.abs(msBetween(recordedAt, tappedAt)) >= MINUTE_MS
    : wholeSecond(tappedAt) !== wholeSecond(recordedAt);

function journeyOf({queued, tappedAt, arrivedAt}, t, f) {
  if (!queued) {
    return t('timesheets.punches.live');
  }
  const isSameDay = f.dateOf(arrivedAt) === f.dateOf(tappedAt);
  const waitMin = msBetween(tappedAt, arrivedAt) / MINUTE_MS;
  return t(`timesheets.punches.${waitMin >= 1 ? 'waited' : 'queued'}`, {
    when: isSameDay ? f.time(arrivedAt) : f.dayTime(arrivedAt),
    length: f.duration(waitMin),
  });
}

/** Each tap as the phone sent it. Draws nothing if all were live and recorded as tapped. */
export default function PunchesCard({entry, story}) {
  const {t} = useTranslation();
  const f = useFormatsOn(entry.workDate);
  // "Ask my manager" is shown as the request that it made.
  const punches = (story.data?.punches ?? entry.punches ?? []).filter(
    ({kind}) => kind !== ASK_MANAGER,
  );
  if (!punches.some(punch => punch.queued || wasMoved(punch))) {
    return null;
  }

  return (
    <RowGroup title={t('timesheets.punches.title')}>
      {punches.map((punch, index) => (
        <ListRow
          key={index}
          label={t(`clock.punch.${punch.kind}`)}
          value={f.exactTime(punch.tappedAt)}
          detail={journeyOf(punch, t, f)}>
          <Chips
            chips={[
              UNUSUAL_OUTCOMES.includes(punch.outcome) && {
                tone: 'yellow',
                label: t(`timesheets.punches.outcomes.${punch.outcome}`),
              },
              punch.outcome !== NOT_APPLIED &&
                wasMoved(punch) && {
                  tone: 'yellow',
                  label: t('timesheets.punches.moved', {
                    time: f.exactTime(punch.recordedAt),
                  }),
                },
            ]}
          />
        </ListRow>
      ))}
    </RowGroup>
  );
}
