import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ListRow from '@components/cards/ListRow';
import RowGroup from '@components/cards/RowGroup';
import Sheet from '@components/sheets/Sheet';
import ShareCards from './ShareCards';
import useShares from './useShares';

/** A team can have dozens of jobs and sites, so their totals wait behind one row. `children` are further rows. */
export default function TeamShares({entries, children}) {
  const {t} = useTranslation();
  const groups = useShares(entries);
  const [isOpen, setOpen] = useState(false);
  if (groups.length === 0) return <RowGroup>{children}</RowGroup>;

  const title = t(
    `jobs.shares.titles.${groups.length > 1 ? 'both' : groups[0].by}`,
  );
  return (
    <>
      <RowGroup>
        <ListRow
          icon="chart-donut"
          label={title}
          onPress={() => setOpen(true)}
        />
        {children}
      </RowGroup>
      <Sheet visible={isOpen} title={title} onClose={() => setOpen(false)}>
        <ShareCards outlined groups={groups} />
      </Sheet>
    </>
  );
}
