import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {ROUTES} from '@constants/routes';
import {selectJobList} from '@redux/jobSelectors';
import JobRow from './JobRow';

const renderItem = ({item}) => <JobRow job={item} />;

/** The Jobs part of the Team tab, or null until the organisation has named one. */
export default function useJobsView() {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const jobs = useSelector(selectJobList);
  const add = {
    icon: 'briefcase-plus-outline',
    label: t('jobs.add'),
    onPress: () => navigate(ROUTES.JOB_FORM),
  };
  return jobs.length > 0 ? {add, list: {data: jobs, renderItem}} : null;
}
