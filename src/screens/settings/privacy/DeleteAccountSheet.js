import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Notice from '@components/feedback/Notice';
import Text from '@components/text/Text';
import {ROUTES} from '@constants/routes';
import useFormats from '@hooks/useFormats';
import {useServices} from '@providers/RuntimeProvider';
import {selectWaitingPunches} from '@redux/punchSelectors';
import {selectOrg} from '@redux/selectors';
import ErasureSheet from './ErasureSheet';

function UnsentPunches({punches, areStuck}) {
  const {t} = useTranslation();
  const f = useFormats();
  const count = punches.length;
  if (!areStuck) {
    return <Notice text={t('privacy.unsent.first', {count})} />;
  }
  return (
    <Notice
      tone="yellow"
      title={t('privacy.unsent.stuck', {count})}
      text={t('privacy.unsent.tell')}>
      {punches.map(({clientId, kind, at}) => (
        <Text key={clientId} variant="note">
          {`${t(`clock.punch.${kind}`)}: ${f.day(at)}, ${f.time(at)}`}
        </Text>
      ))}
    </Notice>
  );
}

/** `departure` is `account`, or `organisation` for its only person. */
export default function DeleteAccountSheet({departure, onClose}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {privacy} = useServices();
  const org = useSelector(selectOrg);
  const punches = useSelector(selectWaitingPunches);
  const [wasWarned, setWarned] = useState(false);
  const withOrg = departure === 'organisation';
  const areStuck = wasWarned && punches.length > 0;

  const deleteAccount = () =>
    privacy
      .deleteAccount({keepOrganisation: !withOrg, loseUnsent: areStuck})
      .catch(error => {
        if (error.code === 'punches_unsent') {
          setWarned(true);
        }
        throw error;
      });

  function exportHours() {
    onClose();
    navigation.navigate(ROUTES.EXPORT);
  }

  return (
    <ErasureSheet
      scope="account"
      wording={departure}
      values={{org: org?.name}}
      {...(areStuck && {confirmLabel: t('privacy.unsent.confirm')})}
      onConfirm={deleteAccount}
      onClose={onClose}>
      {withOrg ? (
        <Notice
          tone="yellow"
          text={t('privacy.onlyPerson.text')}
          action={{label: t('privacy.onlyPerson.export'), onPress: exportHours}}
        />
      ) : null}
      {punches.length > 0 ? (
        <UnsentPunches punches={punches} areStuck={areStuck} />
      ) : null}
    </ErasureSheet>
  );
}
