import {LIMITS} from '@punchwell/rules/limits';
import {
  PAY_RULES,
  nextWeekStart,
  pickRules,
  rulesOn,
  workDateOf,
} from '@punchwell/rules/payRules';
import {RULE_SET_NAMES} from '@punchwell/rules/ruleSets';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {object} from 'yup';
import Notice from '@components/feedback/Notice';
import FormScreen from '@components/forms/FormScreen';
import BrowserClockInField from '@components/inputs/BrowserClockInField';
import HeadTurnField from '@components/inputs/HeadTurnField';
import SelectField from '@components/inputs/SelectField';
import TextField from '@components/inputs/TextField';
import SectionTitle from '@components/text/SectionTitle';
import Text from '@components/text/Text';
import useFormats from '@hooks/useFormats';
import useNow from '@hooks/useNow';
import useSave from '@hooks/useSave';
import {useSaveOrgMutation} from '@redux/endpoints/payRules';
import {selectOrg, selectUsers} from '@redux/selectors';
import StartFields from '@screens/payRules/backdating/StartFields';
import {START_FIELDS, startValues} from '@screens/payRules/backdating/timing';
import usePreview from '@screens/payRules/backdating/usePreview';
import ConfirmRulesNotice from '@screens/payRules/confirm/ConfirmRulesNotice';
import RuleFields, {useFollowRuleSet} from '@screens/payRules/RuleFields';
import RulesSentence from '@screens/payRules/RulesSentence';
import {
  LIMIT_FIELDS,
  editedRules,
  typedRules,
} from '@screens/payRules/ruleValues';
import {
  ruleChanges,
  ruleSetOption,
  startsLaterText,
} from '@screens/payRules/ruleWording';
import ScheduleFields from '@screens/payRules/schedule/ScheduleFields';
import {
  scheduleOf,
  scheduleValues,
} from '@screens/payRules/schedule/scheduleValues';
import useHasHours from '@screens/payRules/useHasHours';
import {changedFields} from '@utils/changedFields';
import {requiredText} from '@utils/schemas';
import {toast} from '@utils/toast';

const SCHEMA = object({
  name: requiredText(LIMITS.name),
  ...LIMIT_FIELDS,
  ...START_FIELDS,
});

const profileOf = ({name, headTurn, browserClockIn}) => ({
  name,
  headTurn,
  browserClockIn,
});

function ComingRules({org, now}) {
  const {t} = useTranslation();
  const f = useFormats();
  const present = rulesOn(org, workDateOf(org, now));
  const coming = ruleChanges(t, f, [present], pickRules(org));
  if (coming.length === 0) return null;
  return (
    <Notice
      icon="calendar-arrow-right"
      title={t('payRules.coming', {date: f.date(nextWeekStart(org, now))})}>
      {coming.map(({label, value}) => (
        <Text key={label} variant="note">
          {label}: {value}
        </Text>
      ))}
    </Notice>
  );
}

function RuleSetField({values}) {
  const {t} = useTranslation();
  return (
    <>
      <SelectField
        name="ruleSet"
        label={t('payRules.labels.ruleSet')}
        options={RULE_SET_NAMES.map(name => ruleSetOption(t, name))}
        onChange={useFollowRuleSet()}
      />
      <RulesSentence rules={typedRules(values)} />
    </>
  );
}

export default function OrganisationSettingsScreen({navigation}) {
  const {t} = useTranslation();
  const f = useFormats();
  const now = useNow();
  const org = useSelector(selectOrg);
  const people = Object.values(useSelector(selectUsers));
  const today = workDateOf(org, now);
  const save = useSave();
  const [saveOrg] = useSaveOrgMutation();
  const preview = usePreview();
  const {hasHours} = useHasHours();
  const [opened] = useState(() => ({
    ...profileOf(org),
    ...pickRules(org),
    ...scheduleValues(org),
    ...startValues(today),
  }));
  const ownSets = people.map(({active, ruleSet}) => active && ruleSet);

  async function submit(values) {
    const edited = changedFields(opened, values);
    const typed = editedRules(opened, values);
    const rules = values.backdated
      ? await preview.backdate(org, PAY_RULES, typed, values)
      : typed;
    if (!rules) return false;
    const schedule =
      (edited.payEvery || edited.payFrom) && scheduleOf(org, values);
    const saved = await save(
      saveOrg({...profileOf(edited), ...rules, ...schedule}),
    );
    toast.success(
      startsLaterText(t, f, saved, pickRules(rules), today) ??
        t('payRules.saved'),
    );
    return true;
  }

  return (
    <FormScreen
      title={t('settings.organisationSettings')}
      initialValues={opened}
      schema={SCHEMA}
      onSubmit={submit}
      onSaved={isSaved => isSaved && navigation.goBack()}>
      {({values}) => (
        <>
          <ConfirmRulesNotice instead />
          <ComingRules org={org} now={now} />
          <SectionTitle title={t('payRules.title')} />
          {org.rulesConfirmedAt ? <RuleSetField values={values} /> : null}
          <RuleFields otherSets={[...new Set(ownSets)].filter(Boolean)} />
          {hasHours ? <StartFields owner={org} names={PAY_RULES} /> : null}
          {hasHours === false ? <Notice text={t('payRules.atOnce')} /> : null}
          {opened.payEvery ? (
            <>
              <SectionTitle title={t('payRules.schedule.title')} />
              <ScheduleFields hasHours={hasHours} />
            </>
          ) : null}
          <SectionTitle title={t('settings.organisation')} />
          <TextField name="name" label={t('payRules.orgName')} />
          <HeadTurnField whom="everyone" />
          <BrowserClockInField />
          {preview.sheet}
        </>
      )}
    </FormScreen>
  );
}
