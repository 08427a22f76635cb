import {nextWeekStart, pickRules, weekOf} from '@punchwell/rules/payRules';
import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import DateField from '@components/inputs/DateField';
import SegmentedField from '@components/inputs/SegmentedField';
import SelectField from '@components/inputs/SelectField';
import TextField from '@components/inputs/TextField';
import useFormats from '@hooks/useFormats';
import useNow from '@hooks/useNow';
import {selectOrg} from '@redux/selectors';
import {ruleChanges} from '../ruleWording';
import {newerRules, rulesSince} from './timing';

/** Offers the rules that were changed since that week, if there is a choice to make among them. */
function AlsoBackField({org, owner, names}) {
  const {t} = useTranslation();
  const f = useFormats();
  const {values, initialValues} = useFormikContext();
  const isEdited = name => `${values[name]}` !== `${initialValues[name]}`;
  const anyEdited = names.some(isEdited);
  const offered = newerRules(org, owner, names, values.fromWeek).filter(
    name => !isEdited(name),
  );
  if (offered.length < (anyEdited ? 1 : 2)) return null;

  const since = rulesSince(org, owner, values.fromWeek);
  const changes = ruleChanges(t, f, since, pickRules(owner, offered));
  return (
    <SelectField
      multiple
      name="alsoBack"
      label={t(`payRules.start.${anyEdited ? 'alsoBack' : 'whichBack'}`)}
      hint={t('payRules.start.backHint')}
      options={changes.map(({label, value: detail}, i) => ({
        value: offered[i],
        label,
        detail,
      }))}
    />
  );
}

/** From which week the `names` rules in a form apply to their `owner`. */
export default function StartFields({owner, names}) {
  const {t} = useTranslation();
  const f = useFormats();
  const org = useSelector(selectOrg);
  const nextWeek = nextWeekStart(org, useNow());
  const {values, setErrors} = useFormikContext();
  const {backdated, fromWeek} = values;

  return (
    <>
      <SegmentedField
        name="backdated"
        onChange={() => setErrors({})}
        label={t('payRules.start.applyFrom')}
        hint={
          backdated
            ? t('payRules.start.earlierHint')
            : t('payRules.start.nextWeekHint', {date: f.fullDate(nextWeek)})
        }
        options={[
          {value: false, label: t('payRules.start.nextWeek')},
          {value: true, label: t('payRules.start.earlier')},
        ]}
      />
      {backdated ? (
        <>
          <DateField
            name="fromWeek"
            label={t('payRules.start.fromWeek')}
            hint={t('payRules.start.fromWeekHint', {
              date: f.fullDate(weekOf(org, fromWeek).from),
            })}
          />
          <AlsoBackField org={org} owner={owner} names={names} />
          <TextField
            name="reason"
            multiline
            label={t('common.reason')}
            hint={t('payRules.start.reasonHint')}
          />
        </>
      ) : null}
    </>
  );
}
