import {LIMITS} from '@punchwell/rules/limits';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector, useStore} from 'react-redux';
import {object} from 'yup';
import Notice from '@components/feedback/Notice';
import FormScreen from '@components/forms/FormScreen';
import PeopleField from '@components/inputs/PeopleField';
import TextField from '@components/inputs/TextField';
import useClientId from '@hooks/useClientId';
import useSave from '@hooks/useSave';
import {useSaveJobMutation} from '@redux/endpoints/jobs';
import {selectHolderIds, selectJobList, selectJobs} from '@redux/jobSelectors';
import {selectTeam} from '@redux/teamSelectors';
import {changedFields, holderChanges} from '@utils/changedFields';
import {requiredText} from '@utils/schemas';
import {toast} from '@utils/toast';
import EndButton from '../EndButton';
import UndoNotice from '../UndoNotice';

const SCHEMA = object({name: requiredText(LIMITS.name)});

const draftOf = (state, id) => ({
  isFirst: selectJobList(state).length === 0,
  initial: {
    name: selectJobs(state)[id]?.name ?? '',
    userIds: selectHolderIds(state, id),
  },
});

export default function JobFormScreen({route}) {
  const {t} = useTranslation();
  const id = route.params?.jobId;
  const store = useStore();
  const job = useSelector(selectJobs)[id];
  const team = useSelector(selectTeam).filter(({active}) => active);
  const [{initial, isFirst}] = useState(() => draftOf(store.getState(), id));
  const [clientId] = useClientId();
  const [saveJob] = useSaveJobMutation();
  const save = useSave();
  const setRetired = retired => save(saveJob({id, retired}));

  async function submit({userIds, ...fields}) {
    const {name} = await save(
      saveJob({
        id,
        clientId,
        ...changedFields(initial, fields),
        ...holderChanges(initial.userIds, userIds),
      }),
    );
    toast.success(t(job ? 'team.saved' : 'jobs.form.added', {name}));
  }

  return (
    <FormScreen
      title={job ? t('jobs.form.edit') : t('jobs.add')}
      initialValues={initial}
      schema={SCHEMA}
      onSubmit={submit}>
      {isFirst ? <Notice text={t('jobs.form.about')} /> : null}
      {job?.retired ? (
        <UndoNotice
          text={t('jobs.restore.text')}
          label={t('jobs.restore.action')}
          done={t('jobs.restore.done', {name: job.name})}
          onUndo={() => setRetired(false)}
        />
      ) : null}
      <TextField
        name="name"
        label={t('jobs.form.name')}
        placeholder={t('jobs.form.example')}
        autoCapitalize="sentences"
      />
      {job?.retired ? null : (
        <PeopleField
          label={t('jobs.form.who')}
          placeholder={t('jobs.nobody')}
          people={team}
        />
      )}
      {job && !job.retired ? (
        <EndButton
          icon="briefcase-off-outline"
          label={t('jobs.retire.action')}
          title={t('jobs.retire.title', {name: job.name})}
          confirmLabel={t('jobs.retire.confirm')}
          done={t('jobs.retire.done', {name: job.name})}
          onEnd={() => setRetired(true)}
          lines={[
            {icon: 'clock-remove-outline', text: t('jobs.retire.closed')},
            {icon: 'chart-box-outline', text: t('jobs.retire.hours')},
          ]}
        />
      ) : null}
    </FormScreen>
  );
}
