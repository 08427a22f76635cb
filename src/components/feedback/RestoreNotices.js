import {msBetween} from '@punchwell/rules/calendar';
import {RECEIPT_LIFE_MS} from '@punchwell/rules/restores';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import useCan from '@hooks/useCan';
import useFormats from '@hooks/useFormats';
import {useServices} from '@providers/RuntimeProvider';
import {selectOrg} from '@redux/selectors';
import Notice from './Notice';

const keyOf = ({from, to}) => `restore/${from}/${to}`;

/** What span a recent restore has lost, and what that leaves the person to do. */
export default function RestoreNotices() {
  const {t} = useTranslation();
  const f = useFormats();
  const {punches, time} = useServices();
  const spans = useSelector(state => selectOrg(state)?.restores) ?? [];
  const dismissed = useSelector(state => state.punches.notes.dismissed) ?? [];
  const advice = useCan('seeHours') ? 'restores.team' : 'restores.own';
  const when = instant => `${f.dayMonth(instant)}, ${f.time(instant)}`;

  return spans
    .filter(({to}) => msBetween(to, time.now()) < RECEIPT_LIFE_MS)
    .filter(span => !dismissed.includes(keyOf(span)))
    .map(span => (
      <Notice
        key={keyOf(span)}
        tone="yellow"
        icon="history"
        title={t('restores.title')}
        onDismiss={() => punches.dismissNotice(keyOf(span))}
        text={t(advice, {from: when(span.from), to: when(span.to)})}
      />
    ));
}
