import {msBetween} from '@punchwell/rules/calendar';
import {RECEIPT_LIFE_MS} from '@punchwell/rules/restores';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Text from '@components/text/Text';
import useCan from '@hooks/useCan';
import useFormats from '@hooks/useFormats';
import {useServices} from '@providers/RuntimeProvider';
import {selectDismissed} from '@redux/punchSelectors';
import {selectOrg} from '@redux/selectors';
import {unbroken} from '@utils/wording';
import Notice from './Notice';

const keyOf = ({from, to}) => `restore/${from}/${to}`;

/** What span a recent restore has lost, and what that leaves the person to do. */
export default function RestoreNotices() {
  const {t} = useTranslation();
  const f = useFormats();
  const {punches, time} = useServices();
  const spans = useSelector(state => selectOrg(state)?.restores) ?? [];
  const dismissed = useSelector(selectDismissed);
  const advice = useCan('seeHours') ? 'restores.team' : 'restores.own';

  return spans
    .filter(({to}) => msBetween(to, time.now()) < RECEIPT_LIFE_MS)
    .filter(span => !dismissed.has(keyOf(span)))
    .map(span => (
      <Notice
        key={keyOf(span)}
        tone="yellow"
        icon="history"
        title={t('restores.title')}
        onDismiss={() => punches.dismissNotice(keyOf(span))}
        text={t(advice, {
          from: unbroken(f.dayMonthTime(span.from)),
          to: unbroken(f.dayMonthTime(span.to)),
        })}>
        <Text variant="caption">{t(`${advice}Next`)}</Text>
      </Notice>
    ));
}
