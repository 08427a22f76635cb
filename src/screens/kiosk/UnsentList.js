import {useTranslation} from 'react-i18next';
import ListRow from '@components/cards/ListRow';
import RowGroup from '@components/cards/RowGroup';
import useFormats from '@hooks/useFormats';
import {PUNCH_LOOKS} from '@screens/employee/home/punchLooks';
import {joinFacts} from '@utils/wording';

/** Punches that only this tablet holds, for a manager to note down. */
export default function UnsentList({punches}) {
  const {t} = useTranslation();
  const f = useFormats();
  return (
    <RowGroup title={t('kiosk.ended.unsent', {count: punches.length})}>
      {punches.map(({clientId, name, kind, at}) => (
        <ListRow
          key={clientId}
          {...PUNCH_LOOKS[kind]}
          label={f.name({name})}
          detail={joinFacts(t(`clock.punch.${kind}`), f.dayTime(at))}
        />
      ))}
    </RowGroup>
  );
}
