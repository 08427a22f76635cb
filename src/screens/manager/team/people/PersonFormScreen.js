import {LIMITS} from '@punchwell/rules/limits';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {object} from 'yup';
import EmptyState from '@components/feedback/EmptyState';
import FormScreen from '@components/forms/FormScreen';
import Screen from '@components/layout/Screen';
import useFormats from '@hooks/useFormats';
import {useSavePersonMutation} from '@redux/endpoints/team';
import {selectUsers} from '@redux/selectors';
import {selectOpenSites} from '@redux/teamSelectors';
import {changedFields} from '@utils/changedFields';
import {emailAddress, requiredText} from '@utils/schemas';
import {toast} from '@utils/toast';
import DeactivateButton from './DeactivateButton';
import PersonFields from './PersonFields';
import PersonSummary from './PersonSummary';
import RoleChangeSheet from './RoleChangeSheet';

const SCHEMA = object({
  name: requiredText(LIMITS.name),
  email: emailAddress(),
});

const newcomer = sites => ({
  name: '',
  email: '',
  siteIds: sites.length === 1 ? [sites[0].id] : [],
  role: 'employee',
  hourly: true,
  faceCheck: true,
});

const valuesOf = ({name, email, siteIds, role, hourly, faceCheck}) => ({
  name,
  email,
  siteIds,
  role,
  hourly,
  faceCheck,
});

/** A crew is usually alike, so the next person starts with the last one's sites and switches. */
function startNext(_, form) {
  form.resetForm({
    values: {...form.values, name: '', email: '', role: 'employee'},
  });
  form.fields.get('name').current.focus();
}

export default function PersonFormScreen({navigation, route}) {
  const {t} = useTranslation();
  const f = useFormats();
  const user = useSelector(state => selectUsers(state)[route.params?.userId]);
  const sites = useSelector(selectOpenSites);
  const [initial] = useState(() => (user ? valuesOf(user) : newcomer(sites)));
  const [savePerson] = useSavePersonMutation();
  // While a new role waits to be confirmed: the `person` as typed, and how to `answer`.
  const [question, setQuestion] = useState(null);

  const confirmRole = values =>
    new Promise(answer =>
      setQuestion({person: {...user, ...values}, answer}),
    ).finally(() => setQuestion(null));

  /** Says whether it saved. */
  async function save(values) {
    const changesRole = user && values.role !== initial.role;
    if (changesRole && !(await confirmRole(values))) return false;
    const {name, email} = await savePerson(
      user ? {id: user.id, ...changedFields(initial, values)} : values,
    ).unwrap();
    toast.success(t(user ? 'team.saved' : 'team.person.added', {name, email}));
    return true;
  }

  if (user?.erasedAt) {
    return (
      <Screen title={f.name(user)}>
        <EmptyState picture="shield" title={t('refusals.person_erased')} />
      </Screen>
    );
  }

  return (
    <FormScreen
      title={user ? t('team.person.edit') : t('team.people.add')}
      initialValues={initial}
      schema={SCHEMA}
      onSubmit={save}
      onSaved={saved => saved && navigation.goBack()}
      secondary={
        user ? null : {label: t('team.person.saveAndAdd'), onSaved: startNext}
      }>
      {user ? <PersonSummary user={user} /> : null}
      <PersonFields user={user} />
      {user ? <DeactivateButton user={user} /> : null}
      {question ? (
        <RoleChangeSheet
          person={question.person}
          onConfirm={() => question.answer(true)}
          onClose={() => question.answer(false)}
        />
      ) : null}
    </FormScreen>
  );
}
