import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Avatar from '@components/badges/Avatar';
import Card from '@components/cards/Card';
import ListRow from '@components/cards/ListRow';
import Divider from '@components/layout/Divider';
import {ROUTES} from '@constants/routes';
import useFormats from '@hooks/useFormats';
import {useSavePersonMutation} from '@redux/endpoints/team';
import InvitationRow from '../invitations/InvitationRow';
import {awaitsSignIn} from '../invitations/useInvite';
import PersonPinRow from '../kiosks/PersonPinRow';
import UndoNotice from '../UndoNotice';
import PersonChips from './PersonChips';

/** Who is being edited, with the ways to their hours and, once deactivated, back in or out for good. */
export default function PersonSummary({user}) {
  const {t} = useTranslation();
  const f = useFormats();
  const {navigate} = useNavigation();
  const [savePerson] = useSavePersonMutation();
  const {id, name, active} = user;

  return (
    <>
      <Card outlined style={styles.card}>
        <ListRow
          left={<Avatar user={user} />}
          label={name}
          detail={t('team.person.since', {date: f.date(user.createdAt)})}>
          <PersonChips user={user} />
        </ListRow>
        {awaitsSignIn(user) ? (
          <>
            <Divider />
            <InvitationRow user={user} />
          </>
        ) : null}
        <PersonPinRow user={user} />
        <Divider />
        <ListRow
          icon="chart-box-outline"
          label={t('team.person.timesheet')}
          onPress={() => navigate(ROUTES.PERSON_TIMESHEET, {userId: id})}
        />
        {active ? null : (
          <>
            <Divider />
            <ListRow
              icon="delete-outline"
              label={t('team.person.erase')}
              onPress={() =>
                navigate(ROUTES.DELETION_REGISTER, {view: 'deactivated'})
              }
            />
          </>
        )}
      </Card>
      {active ? null : (
        <UndoNotice
          text={t('team.reactivate.text', {date: f.date(user.deactivatedAt)})}
          label={t('team.reactivate.action')}
          done={t('team.reactivate.done', {name})}
          onUndo={() => savePerson({id, active: true}).unwrap()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({card: {gap: 0, paddingVertical: 4}});
