import {LIMITS} from '@punchwell/rules/limits';
import {
  nextWeekStart,
  pickRules,
  rulesOn,
  workDateOf,
} from '@punchwell/rules/payRules';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {object, string} from 'yup';
import Notice from '@components/feedback/Notice';
import FormScreen from '@components/forms/FormScreen';
import HeadTurnField from '@components/inputs/HeadTurnField';
import TextField from '@components/inputs/TextField';
import SectionTitle from '@components/text/SectionTitle';
import Text from '@components/text/Text';
import useFormats from '@hooks/useFormats';
import useNow from '@hooks/useNow';
import useSave from '@hooks/useSave';
import {
  usePreviewRulesMutation,
  useRulesStartQuery,
  useSaveOrgMutation,
} from '@redux/endpoints/timesheets';
import {selectEntryList, selectOrg} from '@redux/selectors';
import {changedFields} from '@utils/changedFields';
import {numberIn, reasonText, requiredText} from '@utils/schemas';
import {toast} from '@utils/toast';
import BackdateRulesSheet from './BackdateRulesSheet';
import RuleFields from './RuleFields';
import {ruleChanges} from './ruleWording';
import StartFields from './StartFields';

const schema = object({
  name: requiredText(LIMITS.name),
  overtimeDailyHours: numberIn(LIMITS.overtimeDailyHours),
  overtimeWeeklyHours: numberIn(LIMITS.overtimeWeeklyHours),
  paidBreakMaxMin: numberIn(LIMITS.paidBreakMaxMin, {integer: true}),
  reason: string().when('backdated', {is: true, then: reasonText}),
});

const settingsOf = source => ({
  name: source.name,
  headTurn: source.headTurn,
  ...pickRules(source),
});

export default function OrganisationSettingsScreen({navigation}) {
  const {t} = useTranslation();
  const f = useFormats();
  const now = useNow();
  const org = useSelector(selectOrg);
  const save = useSave();
  const [saveOrg] = useSaveOrgMutation();
  const [previewRules] = usePreviewRulesMutation();
  const holdsHours = useSelector(state => selectEntryList(state).length > 0);
  const start = useRulesStartQuery(undefined, {skip: holdsHours});
  const [opened] = useState(() => settingsOf(org));
  const [proposal, setProposal] = useState(null);
  const [saved, setSaved] = useState(false);

  const hasHours = holdsHours || Boolean(start.data?.from);
  const today = workDateOf(org, now);
  const nextWeek = nextWeekStart(org, now);
  const coming = ruleChanges(t, f, [rulesOn(org, today)], org);

  useEffect(() => {
    if (saved) {
      navigation.goBack();
    }
  }, [saved, navigation]);

  async function apply(body) {
    await save(saveOrg(body));
    const startsLater =
      hasHours &&
      !body.fromWeek &&
      ruleChanges(t, f, [org], {...org, ...body}).length > 0;
    toast.success(
      startsLater
        ? t('timesheets.org.savedFrom', {date: f.date(nextWeek)})
        : t('timesheets.org.saved'),
    );
    setSaved(true);
  }

  async function submit({backdated, fromWeek, reason, ...values}) {
    const edited = changedFields(opened, settingsOf(values));
    if (!backdated) {
      return apply(edited);
    }
    const rules = {...settingsOf(org), ...edited, fromWeek, reason};
    const {people} = await previewRules(rules).unwrap();
    setProposal({rules, people});
  }

  return (
    <FormScreen
      title={t('settings.organisationSettings')}
      initialValues={{
        ...opened,
        backdated: false,
        fromWeek: today,
        reason: '',
      }}
      schema={schema}
      guard={!saved}
      onSubmit={submit}
      onSaved={() => {}}>
      {coming.length > 0 ? (
        <Notice
          icon="calendar-arrow-right"
          title={t('timesheets.org.coming', {date: f.date(nextWeek)})}>
          {coming.map(({label, value}) => (
            <Text key={label} variant="note">
              {label}: {value}
            </Text>
          ))}
        </Notice>
      ) : null}
      <RuleFields />
      {hasHours ? (
        <StartFields org={org} nextWeek={nextWeek} />
      ) : (
        start.data && <Notice text={t('timesheets.org.atOnce')} />
      )}
      <SectionTitle title={t('settings.organisation')} />
      <TextField name="name" label={t('timesheets.org.name')} />
      <HeadTurnField whom="everyone" />
      {proposal ? (
        <BackdateRulesSheet
          {...proposal}
          onClose={() => setProposal(null)}
          onConfirm={() => apply(proposal.rules)}
        />
      ) : null}
    </FormScreen>
  );
}
