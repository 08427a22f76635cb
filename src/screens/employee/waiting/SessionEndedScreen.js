import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import Verdict from '@components/feedback/Verdict';
import Screen from '@components/layout/Screen';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import {useServices} from '@providers/RuntimeProvider';
import {selectWaitingPunches} from '@redux/punchSelectors';
import {selectSession} from '@redux/selectors';
import {WAITING} from '@redux/slices/punches';
import SwitchEmployerButton from '@screens/employers/SwitchEmployerButton';
import PunchList from './PunchList';
import SendNowButton from './SendNowButton';

/** The last sight of their unsent punches, for someone who can't sign in again. */
export default function SessionEndedScreen() {
  const {t} = useTranslation();
  const {session} = useServices();
  const deleted = useSelector(selectSession).ended === 'account_deleted';
  const punches = useSelector(selectWaitingPunches);
  const [leaving, setLeaving] = useState(false);
  const canSend = !deleted && punches.some(({status}) => status === WAITING);
  const why = deleted ? 'deleted' : 'deactivated';

  return (
    <Screen
      offlineText={canSend ? t('clock.waiting.offline') : null}
      title={t('clock.ended.title')}
      footer={
        <>
          {canSend ? <SendNowButton /> : null}
          <Button
            kind="dangerOutline"
            label={t('clock.ended.leave')}
            onPress={() => setLeaving(true)}
          />
          <SwitchEmployerButton />
        </>
      }>
      <Verdict
        icon="account-off-outline"
        tone="slate"
        title={t(`clock.ended.${why}.title`)}
        text={canSend ? t('clock.ended.canSend') : t('clock.ended.writeDown')}
        style={styles.verdict}
      />
      <PunchList punches={punches} />
      <ConfirmSheet
        danger
        visible={leaving}
        icon="logout"
        title={t('clock.ended.confirmTitle')}
        text={t(`clock.ended.${why}.leaving`)}
        confirmLabel={t('clock.ended.confirm')}
        onConfirm={session.leave}
        onClose={() => setLeaving(false)}>
        <PunchList punches={punches} />
      </ConfirmSheet>
    </Screen>
  );
}

const styles = StyleSheet.create({verdict: {flexGrow: 0, marginBottom: 8}});
