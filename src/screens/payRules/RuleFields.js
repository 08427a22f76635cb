import {pickRules, policyOn} from '@punchwell/rules/payRules';
import {RULE_SETS} from '@punchwell/rules/ruleSets';
import {useFormikContext} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Pill from '@components/buttons/Pill';
import DateField from '@components/inputs/DateField';
import NumberField from '@components/inputs/NumberField';
import SelectField from '@components/inputs/SelectField';
import TimeField from '@components/inputs/TimeField';
import TimeZoneField from '@components/inputs/TimeZoneField';
import useFormats from '@hooks/useFormats';
import {selectOrg} from '@redux/selectors';
import {LIMIT_NAMES} from './ruleValues';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

/**
 * What to call once a form's rule set is chosen. Limits typed for another set are dropped, so
 * that nothing unseen is saved, and a set with a week of its own brings that.
 */
export function useFollowRuleSet() {
  const {initialValues, setValues, setErrors} = useFormikContext();
  return ruleSet => {
    const set = RULE_SETS[ruleSet];
    setErrors({});
    setValues(values => ({
      ...values,
      ...(!set.ownLimits && pickRules(initialValues, LIMIT_NAMES)),
      ...pickRules(set, ['weekStartDay']),
      ruleSet,
    }));
  };
}

function DoubleTimeField(field) {
  const {t} = useTranslation();
  const {values} = useFormikContext();
  const [isUsed, setUsed] = useState(values.doubleDailyHours !== 0);
  return isUsed ? (
    <NumberField {...field} unit="h" />
  ) : (
    <Pill
      icon="plus"
      label={t('payRules.addDouble')}
      onPress={() => setUsed(true)}
    />
  );
}

/**
 * The fields that the form's rule set reads, and the `otherSets` that some people have. `brief`
 * leaves out those that can wait until after set-up.
 */
export default function RuleFields({otherSets = [], brief}) {
  const {t} = useTranslation();
  const f = useFormats();
  const org = useSelector(selectOrg);
  const {ruleSet} = useFormikContext().values;
  const policies = [ruleSet, ...otherSets].map(name =>
    policyOn({...org, ruleSet: name, pastRules: []}),
  );
  const hasOwnLimits = policies.some(({ownLimits}) => ownLimits);
  const hasFixedDay = policies.some(({day}) => day === 'fixed');
  const byFortnight = policies.find(({fortnightHours}) => fortnightHours);

  const set = RULE_SETS[ruleSet];
  // A rule that the set has a value for means something narrower.
  const rule = name => ({
    name,
    label: t(`payRules.${name in set ? 'setLabels' : 'labels'}.${name}`),
    hint: t(`payRules.${name in set ? 'setHints' : 'hints'}.${name}`),
  });

  return (
    <>
      {hasOwnLimits ? (
        <>
          <NumberField {...rule('overtimeDailyHours')} unit="h" />
          <NumberField {...rule('overtimeWeeklyHours')} unit="h" />
          {brief ? null : <DoubleTimeField {...rule('doubleDailyHours')} />}
        </>
      ) : null}
      {byFortnight ? (
        <DateField
          {...rule('fortnightFrom')}
          placeholder={brief ? null : f.fullDate(byFortnight.fortnightFrom)}
        />
      ) : null}
      {hasFixedDay && !brief ? <TimeField {...rule('dayStartsAt')} /> : null}
      {hasOwnLimits || !brief ? (
        <NumberField {...rule('paidBreakMaxMin')} integer unit="min" />
      ) : null}
      <SelectField
        {...rule('weekStartDay')}
        options={WEEKDAYS.map(value => ({value, label: f.weekdayName(value)}))}
      />
      {brief ? null : <TimeZoneField {...rule('timeZone')} />}
    </>
  );
}
