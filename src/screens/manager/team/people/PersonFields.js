import {ROLES} from '@punchwell/rules/access';
import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import EmailField from '@components/inputs/EmailField';
import HeadTurnField from '@components/inputs/HeadTurnField';
import SelectField from '@components/inputs/SelectField';
import SwitchField from '@components/inputs/SwitchField';
import TextField from '@components/inputs/TextField';
import Divider from '@components/layout/Divider';
import useFormats from '@hooks/useFormats';
import {selectUsesPayrollIds} from '@redux/payrollSelectors';
import {selectKioskContext, selectOrg, selectUserId} from '@redux/selectors';
import PayrollIdField from '@screens/payroll/people/PayrollIdField';
import InvitationLanguageField from '../invitations/InvitationLanguageField';
import JobsField from './JobsField';
import OwnRulesFields from './OwnRulesFields';
import SitesField from './SitesField';

function emailHint(user, {email}, isMe) {
  const typed = email.trim().toLowerCase() || null;
  if (!user) return typed ? 'invited' : 'none';
  if (typed === user.email) return typed ? 'same' : 'none';
  if (isMe) return 'ownChanged';
  if (!typed) return 'removed';
  if (user.email) return 'changed';
  return user.enrolledAt ? 'firstEnrolled' : 'invited';
}

function faceHint(user, {faceCheck}) {
  if (!faceCheck) return 'off';
  return user?.enrolledAt ? 'enrolled' : 'on';
}

/** A person's fields. Each hint says what the present choice will do. */
export default function PersonFields({user}) {
  const {t} = useTranslation();
  const f = useFormats();
  const {values} = useFormikContext();
  const isMe = useSelector(selectUserId) === user?.id;
  const headTurn = useSelector(selectOrg)?.headTurn;
  const context = useSelector(selectKioskContext);
  const usesPayrollIds = useSelector(selectUsesPayrollIds);

  return (
    <>
      <TextField
        name="name"
        label={t('team.person.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <EmailField
        name="email"
        label={t('team.person.email')}
        hint={t(`team.person.emailHint.${emailHint(user, values, isMe)}`, {
          context,
        })}
        autoComplete="off"
      />
      {!user && values.email.trim() ? <InvitationLanguageField /> : null}
      {usesPayrollIds ? <PayrollIdField /> : null}
      <SitesField />
      <JobsField />
      <SelectField
        name="role"
        label={t('team.person.role')}
        hint={t(`roles.summaries.${values.role}`)}
        options={ROLES.map(value => ({
          value,
          label: t(`roles.names.${value}`),
          detail: t(`roles.summaries.${value}`),
        }))}
      />
      <View>
        <OwnRulesFields user={user} />
        <Divider />
        <SwitchField
          name="faceCheck"
          label={t('team.person.faceCheck')}
          hint={t(`team.person.faceHint.${faceHint(user, values)}`, {
            date: user?.enrolledAt && f.date(user.enrolledAt),
          })}
        />
        {user && headTurn && values.faceCheck ? (
          <>
            <Divider />
            <HeadTurnField whom="person" />
          </>
        ) : null}
      </View>
    </>
  );
}
