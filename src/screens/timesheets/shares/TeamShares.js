import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '@components/buttons/Button';
import ListRow from '@components/cards/ListRow';
import RowGroup from '@components/cards/RowGroup';
import Sheet from '@components/sheets/Sheet';
import ShareCards from './ShareCards';
import useShares from './useShares';

/** A team can have dozens of jobs and sites, so their totals wait behind a link, or a row above the rows in `children`. */
export default function TeamShares({entries, children}) {
  const {t} = useTranslation();
  const groups = useShares(entries);
  const [isOpen, setOpen] = useState(false);
  if (groups.length === 0)
    return children ? <RowGroup>{children}</RowGroup> : null;

  const title = t(
    `jobs.shares.titles.${groups.length > 1 ? 'both' : groups[0].by}`,
  );
  const opener = {
    icon: 'chart-pie-outline',
    label: title,
    onPress: () => setOpen(true),
  };
  return (
    <>
      {children ? (
        <RowGroup>
          <ListRow {...opener} />
          {children}
        </RowGroup>
      ) : (
        <Button kind="link" {...opener} />
      )}
      <Sheet visible={isOpen} title={title} onClose={() => setOpen(false)}>
        <ShareCards outlined groups={groups} />
      </Sheet>
    </>
  );
}
