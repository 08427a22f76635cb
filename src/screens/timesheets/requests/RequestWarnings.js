import {statusOf} from '@punchwell/rules/leave';
import {earlierRejection} from '@punchwell/rules/requestWarnings';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Notice from '@components/feedback/Notice';
import Text from '@components/text/Text';
import useFormatsOn from '@hooks/useFormatsOn';
import {selectRequestsOf} from '@redux/timesheetSelectors';
import {joinFacts} from '@utils/wording';

function EarlierAnswer({request}) {
  const {t} = useTranslation();
  const f = useFormatsOn(request.workDate);
  const earlier = useSelector(state =>
    earlierRejection(request, selectRequestsOf(state, request.userId)),
  );
  return earlier ? (
    <Notice
      tone="yellow"
      title={t(`timesheets.warnings.before.${statusOf(earlier)}`)}
      text={joinFacts(
        f.carriedName(earlier.decidedByName),
        f.dayTime(earlier.decidedAt),
      )}>
      {earlier.reason ? <Text variant="note">“{earlier.reason}”</Text> : null}
    </Notice>
  ) : null;
}

/** Why a request needs a closer look. A warning with no words of its own is a flag, and takes that flag's. */
export default function RequestWarnings({request, warnings}) {
  const {t} = useTranslation();
  const f = useFormatsOn(request.workDate);
  const words = (name, part) =>
    t(
      [
        `timesheets.warnings.${name}.${part}`,
        `timesheets.flags.${name}.${part}`,
      ],
      {
        date: f.date(request.proposedIn ?? request.workDate),
        sent: f.date(request.createdAt),
      },
    );

  return warnings.map(name =>
    name === 'rejected_before' ? (
      <EarlierAnswer key={name} request={request} />
    ) : (
      <Notice
        key={name}
        tone="yellow"
        title={words(name, 'title')}
        text={words(name, 'text')}
      />
    ),
  );
}
