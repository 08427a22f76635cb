import {can} from '@punchwell/rules/access';
import {assignedSites} from '@punchwell/rules/geofence';
import {useFormikContext} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Notice from '@components/feedback/Notice';
import JobField from '@components/inputs/JobField';
import SelectField from '@components/inputs/SelectField';
import usePeople from '@hooks/usePeople';
import useSiteOptions from '@hooks/useSiteOptions';
import {selectMe, selectSites, selectUsers} from '@redux/selectors';

/** `siteId` if the person can clock in there, or else one of their own sites, or the only one there is. */
export function siteFor(person, sitesById, siteId) {
  const open = Object.values(sitesById).filter(({retired}) => !retired);
  const own = person ? assignedSites(person, open) : [];
  const site =
    (own.length > 0 ? own : open).find(({id}) => id === siteId) ??
    own[0] ??
    (open.length === 1 ? open[0] : null);
  return site?.id ?? null;
}

/** The form's `userId`, `siteId` and `jobId`. A new shift's site follows its person until one is picked. */
export default function ShiftPlace({isNew, hasPickedSite}) {
  const {t} = useTranslation();
  const {values, initialValues, setFieldValue, setFieldError} =
    useFormikContext();
  const [isPicked, setPicked] = useState(hasPickedSite);
  const me = useSelector(selectMe);
  const users = useSelector(selectUsers);
  const sites = useSelector(selectSites);
  const [person, site] = [users[values.userId], sites[values.siteId]];

  const people = usePeople().options.filter(
    ({value}) =>
      (users[value].active && can(me, 'editSchedule', users[value])) ||
      value === initialValues.userId,
  );
  const places = useSiteOptions(initialValues.siteId);

  function suggestPlace(userId) {
    if (!users[userId].jobIds.includes(values.jobId))
      setFieldValue('jobId', null);
    if (isPicked) return;
    setFieldValue('siteId', siteFor(users[userId], sites, values.siteId));
    setFieldError('siteId', undefined);
  }

  return (
    <>
      <SelectField
        name="userId"
        label={t('schedule.form.person')}
        options={people}
        // A shift that is handed to someone else still needs working where it is.
        onChange={isNew ? suggestPlace : undefined}
      />
      <SelectField
        name="siteId"
        label={t('schedule.form.site')}
        options={places}
        onChange={() => setPicked(true)}
        emptyText={t('schedule.noSite')}
      />
      {site?.retired ? (
        <Notice
          tone="yellow"
          text={t('schedule.form.retired', {site: site.name})}
        />
      ) : null}
      {person?.active &&
      site &&
      !site.retired &&
      !person.siteIds.includes(site.id) ? (
        <Notice
          tone="yellow"
          text={t('schedule.form.notAssigned', {
            name: person.name,
            site: site.name,
          })}
        />
      ) : null}
      <JobField person={person} noneLabel={t('jobs.usual')} />
    </>
  );
}
