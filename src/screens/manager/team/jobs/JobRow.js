import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import ListRow from '@components/cards/ListRow';
import RowGroup from '@components/cards/RowGroup';
import {ROUTES} from '@constants/routes';
import useOpener from '@hooks/useOpener';
import {selectHolderIds} from '@redux/jobSelectors';

export default function JobRow({job: {id, name, retired}}) {
  const {t} = useTranslation();
  const opener = useOpener(ROUTES.JOB_FORM, {jobId: id});
  const count = useSelector(state => selectHolderIds(state, id).length);
  const people = count ? t('jobs.people', {count}) : t('jobs.nobody');
  return (
    <RowGroup>
      <ListRow
        icon={retired ? 'briefcase-off-outline' : 'briefcase-outline'}
        tone={retired ? 'slate' : 'blue'}
        label={name}
        detail={retired ? t('jobs.retired') : people}
        {...opener}
      />
    </RowGroup>
  );
}
