import {ROLES} from '@punchwell/rules/access';
import {assignedSites} from '@punchwell/rules/geofence';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import ChipCell from '@components/table/ChipCell';
import {personColumn} from '@components/table/personColumn';
import {ROUTES} from '@constants/routes';
import useFormats from '@hooks/useFormats';
import {selectJobList} from '@redux/jobSelectors';
import {selectSiteList} from '@redux/teamSelectors';
import {chipsOf} from './PersonChips';

const routeOf = ({id}) => [ROUTES.PERSON_FORM, {userId: id}];
const namesOf = records => records.map(({name}) => name).join(', ');
const text = (cell, column) => ({...column, cell, sortBy: cell});

function columnsOf(t, f, sites, jobs) {
  // A role has a column of its own.
  const statusOf = user =>
    chipsOf(t, user, sites).filter(({tag}) => !ROLES.includes(tag));
  const jobsOf = ({jobIds}) =>
    jobs.filter(({id, retired}) => !retired && jobIds.includes(id));

  return [
    {...personColumn(t, f), grow: 3},
    text(user => user.email, {
      key: 'email',
      title: t('team.person.email'),
      width: 200,
      grow: 3,
      optional: 4,
    }),
    text(user => t(`roles.names.${user.role}`), {
      key: 'role',
      title: t('team.person.role'),
      width: 110,
      optional: 3,
    }),
    text(user => namesOf(assignedSites(user, sites)), {
      key: 'sites',
      title: t('team.sites.title'),
      width: 160,
      grow: 3,
      optional: 2,
    }),
    jobs.length > 0 &&
      text(user => namesOf(jobsOf(user)), {
        key: 'jobs',
        title: t('team.jobs.title'),
        width: 140,
        grow: 2,
        optional: 5,
      }),
    {
      key: 'status',
      title: t('common.table.status'),
      width: 190,
      optional: 1,
      sortBy: user => statusOf(user)[0]?.label,
      cell: user => <ChipCell chips={statusOf(user)} />,
    },
  ].filter(Boolean);
}

/** People as a table, less its rows. */
export default function usePeopleTable() {
  const {t} = useTranslation();
  const f = useFormats();
  const sites = useSelector(selectSiteList);
  const jobs = useSelector(selectJobList);
  return useMemo(
    () => ({
      label: t('team.people.title'),
      columns: columnsOf(t, f, sites, jobs),
      routeOf,
    }),
    [t, f, sites, jobs],
  );
}
