import {needsEmail} from '@punchwell/rules/access';
import {LIMITS} from '@punchwell/rules/limits';
import {PERSON_RULES, pickRules} from '@punchwell/rules/payRules';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {object} from 'yup';
import Pill from '@components/buttons/Pill';
import EmptyState from '@components/feedback/EmptyState';
import FormScreen from '@components/forms/FormScreen';
import Screen from '@components/layout/Screen';
import {ROUTES} from '@constants/routes';
import useClientId from '@hooks/useClientId';
import useConfirmation from '@hooks/useConfirmation';
import useFormats from '@hooks/useFormats';
import useSave from '@hooks/useSave';
import useToday from '@hooks/useToday';
import {useSavePersonRulesMutation} from '@redux/endpoints/payRules';
import {useSavePersonMutation} from '@redux/endpoints/team';
import {selectUserId, selectUsers} from '@redux/selectors';
import {selectOpenSites} from '@redux/teamSelectors';
import {codeRequested} from '@screens/auth/codeRequest';
import {
  START_FIELDS,
  startValues,
  withoutStart,
} from '@screens/payRules/backdating/timing';
import usePreview from '@screens/payRules/backdating/usePreview';
import {changedFields, replacing} from '@utils/changedFields';
import {
  message,
  optionalEmail,
  optionalText,
  requiredText,
} from '@utils/schemas';
import {toast} from '@utils/toast';
import DeactivateButton from './DeactivateButton';
import PersonFields from './PersonFields';
import PersonSummary from './PersonSummary';
import RoleChangeSheet from './RoleChangeSheet';

const SCHEMA = object({
  name: requiredText(LIMITS.name),
  email: optionalEmail().when('role', {
    is: needsEmail,
    then: email => email.required(message('refusals.email_needed')),
  }),
  payrollId: optionalText(LIMITS.payrollId),
  ...START_FIELDS,
});

const newcomer = (sites, locale) => ({
  name: '',
  email: '',
  locale,
  payrollId: '',
  siteIds: sites.length === 1 ? [sites[0].id] : [],
  jobIds: [],
  role: 'employee',
  hourly: true,
  ruleSet: null,
  faceCheck: true,
});

const valuesOf = ({
  name,
  email,
  payrollId,
  siteIds,
  jobIds,
  role,
  faceCheck,
  headTurn,
  ...rest
}) => ({
  name,
  email: email ?? '',
  payrollId: payrollId ?? '',
  siteIds,
  jobIds,
  role,
  ...pickRules(rest, PERSON_RULES),
  faceCheck,
  headTurn,
});

/** A crew is usually alike, so the next person starts with the last one's sites and switches. */
function startNext(_, form) {
  form.resetForm({
    values: {
      ...form.values,
      name: '',
      email: '',
      payrollId: '',
      role: 'employee',
    },
  });
  form.fields.get('name').current.focus();
}

export default function PersonFormScreen({navigation, route}) {
  const {t, i18n} = useTranslation();
  const f = useFormats();
  const user = useSelector(state => selectUsers(state)[route.params?.userId]);
  const isMe = useSelector(selectUserId) === user?.id;
  const sites = useSelector(selectOpenSites);
  const today = useToday();
  const [initial] = useState(() => ({
    ...(user ? valuesOf(user) : newcomer(sites, i18n.language)),
    ...startValues(today),
  }));
  const [clientId, renewClientId] = useClientId();
  const [savePerson] = useSavePersonMutation();
  const [saveRules] = useSavePersonRulesMutation();
  const saveAndSync = useSave();
  const preview = usePreview();
  const [roleChange, ask] = useConfirmation();
  const confirmRole = values => ask({person: {...user, ...values}});

  /** The address goes by itself, so that a slow mail leaves no doubt about the other changes. */
  async function saveWithOwnEmail({email, ...changes}) {
    const {id} = user;
    const doubt = await codeRequested(savePerson({id, email}));
    if (Object.keys(changes).length > 0) {
      await saveAndSync(savePerson({id, ...replacing(user, changes)}));
    }
    return () => navigation.replace(ROUTES.CONFIRM_EMAIL, {email, doubt});
  }

  /** Resolves with whether the manager went through with it. */
  async function backdateRules(changes, values) {
    const edited = pickRules(changes, PERSON_RULES);
    const change = await preview.backdate(user, PERSON_RULES, edited, values);
    return Boolean(change && (await saveAndSync(saveRules(change))));
  }

  /** If it saved, gives the way to leave the form. */
  async function save(values, {initialValues}) {
    const changes = withoutStart(
      user ? changedFields(initialValues, values) : values,
    );
    if (changes.email === '') changes.email = null;
    if (isMe && changes.email && changes.role) {
      throw t('auth.newEmail.beforeRole');
    }
    if (user && changes.role && !(await confirmRole(values))) return null;
    if (values.backdated && !(await backdateRules(changes, values)))
      return null;
    if (isMe && changes.email) return saveWithOwnEmail(changes);
    const {name, email} = await saveAndSync(
      savePerson(
        user
          ? {id: user.id, ...replacing(user, changes)}
          : {clientId, ...changes},
      ),
    );
    renewClientId();
    const added = email ? 'team.person.added' : 'team.person.addedNoEmail';
    toast.success(t(user ? 'team.saved' : added, {name, email}));
    return navigation.goBack;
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
      latestValues={user && valuesOf(user)}
      schema={SCHEMA}
      onSubmit={save}
      onSaved={leave => leave?.()}
      secondary={
        user ? null : {label: t('team.person.saveAndAdd'), onSaved: startNext}
      }>
      {user ? (
        <PersonSummary user={user} />
      ) : (
        <Pill
          icon="file-upload-outline"
          label={t('peopleImport.offer')}
          onPress={() => navigation.replace(ROUTES.IMPORT_PEOPLE)}
        />
      )}
      <PersonFields user={user} />
      {user ? <DeactivateButton user={user} /> : null}
      {preview.sheet}
      {roleChange ? <RoleChangeSheet {...roleChange} /> : null}
    </FormScreen>
  );
}
