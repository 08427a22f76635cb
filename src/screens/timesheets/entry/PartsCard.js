import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import ListRow from '@components/cards/ListRow';
import RowGroup from '@components/cards/RowGroup';
import {ROUTES} from '@constants/routes';
import useFormatsOn from '@hooks/useFormatsOn';
import useWorkName from '@hooks/useWorkName';
import {selectPartAfter, selectPartBefore} from '@redux/switchSelectors';
import {joinFacts} from '@utils/wording';

/** The entries that a Switch joins to this one. Draws nothing if it is a whole shift. */
export default function PartsCard({entry}) {
  const {t} = useTranslation();
  const f = useFormatsOn(entry.workDate);
  const {replace} = useNavigation();
  const nameOf = useWorkName();
  const before = useSelector(state => selectPartBefore(state, entry));
  const after = useSelector(state => selectPartAfter(state, entry));
  if (!before && !after) return null;

  const row = (part, icon, side) =>
    part && (
      <ListRow
        icon={icon}
        tone="slate"
        label={nameOf(part) || t('timesheets.noSite')}
        detail={joinFacts(
          t(`jobs.parts.${side}`),
          f.timeRange(part.clockIn, part.clockOut),
        )}
        onPress={() => replace(ROUTES.ENTRY_DETAIL, {entryId: part.id})}
      />
    );
  return (
    <RowGroup title={t('jobs.parts.title')}>
      {row(before, 'arrow-left', 'before')}
      {row(after, 'arrow-right', 'after')}
    </RowGroup>
  );
}
