import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import EmptyState from '@components/feedback/EmptyState';
import Screen from '@components/layout/Screen';
import Text from '@components/text/Text';
import {selectWaitingPunches} from '@redux/punchSelectors';
import DiscardSheet from './DiscardSheet';
import PunchList from './PunchList';
import SendNowButton from './SendNowButton';

export default function WaitingPunchesScreen({navigation}) {
  const {t} = useTranslation();
  const waiting = useSelector(selectWaitingPunches);
  const [discarding, setDiscarding] = useState(null);

  if (waiting.length === 0) {
    return (
      <Screen title={t('clock.waiting.title')} offlineText={null}>
        <EmptyState
          picture="done"
          title={t('clock.waiting.emptyTitle')}
          text={t('clock.waiting.emptyText')}
          action={{label: t('common.done'), onPress: navigation.goBack}}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('clock.waiting.title')}
      offlineText={t('clock.waiting.offline')}
      footer={<SendNowButton />}>
      <Text color="secondary">{t('clock.waiting.text')}</Text>
      <PunchList punches={waiting} onDiscard={setDiscarding} />
      <DiscardSheet punch={discarding} onClose={() => setDiscarding(null)} />
    </Screen>
  );
}
