import {addDays} from '@punchwell/rules/calendar';
import {PERSON_RULES, pickRules} from '@punchwell/rules/payRules';
import {RULE_SETS, RULE_SET_NAMES} from '@punchwell/rules/ruleSets';
import {useFormikContext} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import ListRow from '@components/cards/ListRow';
import Notice from '@components/feedback/Notice';
import SwitchField from '@components/inputs/SwitchField';
import Divider from '@components/layout/Divider';
import OptionsSheet from '@components/sheets/OptionsSheet';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import useFormField from '@hooks/useFormField';
import useFormats from '@hooks/useFormats';
import {useRulesStartQuery} from '@redux/endpoints/payRules';
import {selectOrg, selectUsers} from '@redux/selectors';
import {selectOpenSites} from '@redux/teamSelectors';
import StartFields from '@screens/payRules/backdating/StartFields';
import RulesSentence from '@screens/payRules/RulesSentence';
import {
  ruleChanges,
  ruleSetOption,
  ruleText,
} from '@screens/payRules/ruleWording';

// These sets suit only some of an organisation's people.
const PERSONAL_SETS = ['us-8-80', 'us-nv'];

/** Whether a new person could well need other rules than everyone's. At one site under one law, they don't. */
const selectRulesVary = state =>
  selectOpenSites(state).length > 1 ||
  PERSONAL_SETS.includes(selectOrg(state).ruleSet) ||
  Object.values(selectUsers(state)).some(({ruleSet}) => ruleSet);

function RuleSetRow({org}) {
  const {t} = useTranslation();
  const f = useFormats();
  const {value: ruleSet, setValue} = useFormField({name: 'ruleSet'});
  const [choosing, setChoosing] = useState(false);
  const label = t('payRules.labels.ruleSet');
  const nameOf = value => ruleText(t, f, 'ruleSet', value);
  return (
    <>
      <ListRow
        label={label}
        value={nameOf(ruleSet)}
        onPress={() => setChoosing(true)}
      />
      <OptionsSheet
        visible={choosing}
        onClose={() => setChoosing(false)}
        title={label}
        options={[
          {value: null, label: nameOf(null), detail: nameOf(org.ruleSet)},
          ...RULE_SET_NAMES.map(name => ruleSetOption(t, name)),
        ]}
        value={ruleSet}
        onSelect={setValue}
      />
    </>
  );
}

/** Their last change of rules, with the way to take it further back. */
function LastChange({user}) {
  const {t} = useTranslation();
  const f = useFormats();
  const {setValues} = useFormikContext();
  const before = user.pastRules.at(-1);
  const backdate = () =>
    setValues(values => ({...values, backdated: true, fromWeek: before.until}));
  const changes = ruleChanges(t, f, [before], pickRules(user, PERSON_RULES));
  return (
    <Notice
      title={t('payRules.own.from', {date: f.date(addDays(before.until, 1))})}
      action={{label: t('payRules.own.backdate'), onPress: backdate}}>
      {changes.map(({label, value}) => (
        <Text key={label} variant="note">
          {label}: {value}
        </Text>
      ))}
    </Notice>
  );
}

/** Someone with no hours has nothing to backdate: their rules apply at once. */
function Start({user}) {
  const styles = useStyles();
  const {data} = useRulesStartQuery({userId: user.id});
  return data?.from === null ? null : (
    <View style={styles.block}>
      <StartFields owner={user} names={PERSON_RULES} />
    </View>
  );
}

/** The pay rules that are a person's own and, once they change, from when. */
export default function OwnRulesFields({user}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const org = useSelector(selectOrg);
  const rulesVary = useSelector(selectRulesVary);
  const {values, initialValues} = useFormikContext();
  const {hourly, ruleSet, mealWaiver, backdated} = values;
  const isChanging =
    backdated ||
    PERSON_RULES.some(name => values[name] !== initialValues[name]);

  return (
    <>
      <SwitchField
        name="hourly"
        label={t('payRules.labels.hourly')}
        hint={t(hourly ? 'payRules.own.hourly' : 'payRules.own.salaried')}
      />
      {ruleSet || (hourly && (user || rulesVary)) ? (
        <>
          <Divider />
          <RuleSetRow org={org} />
        </>
      ) : null}
      {hourly && ruleSet ? (
        <RulesSentence rules={{ruleSet}} style={styles.sentence} />
      ) : null}
      {hourly && RULE_SETS[ruleSet ?? org.ruleSet].meals ? (
        <>
          <Divider />
          <SwitchField
            name="mealWaiver"
            label={t('payRules.labels.mealWaiver')}
            hint={t(mealWaiver ? 'meals.waiver.on' : 'meals.waiver.off')}
          />
        </>
      ) : null}
      {user && isChanging ? <Start user={user} /> : null}
      {user?.pastRules.length > 0 && !isChanging ? (
        <View style={styles.block}>
          <LastChange user={user} />
        </View>
      ) : null}
    </>
  );
}

const useStyles = makeStyles(({space}) => ({
  block: {gap: space.lg, marginTop: space.xs, marginBottom: space.md},
  sentence: {marginBottom: space.md},
}));
