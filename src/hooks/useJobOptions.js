import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectJobList} from '@redux/jobSelectors';

/** The jobs that a form offers. A retired one is among them only if the record already has it. */
export default function useJobOptions(presentIds) {
  const {t} = useTranslation();
  return useSelector(selectJobList)
    .filter(({id, retired}) => !retired || presentIds.includes(id))
    .map(({id, name, retired}) => ({
      value: id,
      label: retired ? t('jobs.retiredName', {name}) : name,
    }));
}
