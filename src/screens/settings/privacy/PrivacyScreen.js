import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Linking} from 'react-native';
import {useSelector} from 'react-redux';
import ListRow from '@components/cards/ListRow';
import RowGroup from '@components/cards/RowGroup';
import ErrorNotice from '@components/feedback/ErrorNotice';
import Icon from '@components/icons/Icon';
import Screen from '@components/layout/Screen';
import {ROUTES} from '@constants/routes';
import useAction from '@hooks/useAction';
import useFormats from '@hooks/useFormats';
import useTheme from '@hooks/useTheme';
import {useServices} from '@providers/RuntimeProvider';
import {useMyDataQuery} from '@redux/endpoints/privacy';
import {selectCouldLearn} from '@redux/faceSelectors';
import {selectAtKiosk, selectMe, selectOffline} from '@redux/selectors';
import {toast} from '@utils/toast';
import ConsentRow from './ConsentRow';
import {CopyElsewhereRow, NoticeElsewhereRow} from './DataCode';
import DeleteAccountRow from './DeleteAccountRow';
import EraseRow from './EraseRow';
import FaceCard from './FaceCard';
import HeldData from './HeldData';
import NewConsentRow from './NewConsentRow';
import StatusChip from './StatusChip';
import useFollowErasures from './useFollowErasures';

function Documents({children}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {privacy} = useServices();
  const download = useAction(() => privacy.download().catch(toast.error));
  if (useSelector(selectAtKiosk)) {
    return (
      <RowGroup>
        <CopyElsewhereRow />
        {children}
        <NoticeElsewhereRow />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      <ListRow
        icon="download-outline"
        label={t('privacy.download.action')}
        detail={t('privacy.download.detail')}
        aria-busy={download.busy}
        chevron={!download.busy}
        right={
          download.busy ? (
            <ActivityIndicator aria-hidden color={colors.brandText} />
          ) : null
        }
        onPress={download.run}
      />
      {children}
      <ListRow
        role="link"
        icon="text-box-outline"
        label={t('privacy.notice')}
        chevron={false}
        right={<Icon name="open-in-new" size={18} color="placeholder" />}
        onPress={() => Linking.openURL(privacy.noticeUrl()).catch(toast.error)}
      />
    </RowGroup>
  );
}

export default function PrivacyScreen({navigation}) {
  const {t} = useTranslation();
  const f = useFormats();
  const me = useSelector(selectMe);
  const offline = useSelector(selectOffline);
  const couldLearn = useSelector(selectCouldLearn);
  const {data, error, refetch} = useMyDataQuery();
  useFollowErasures(data?.requests, me?.revision, refetch);

  if (!me) {
    return null;
  }

  return (
    <Screen
      title={t('settings.privacy')}
      offlineText={t('privacy.offline')}
      onRefresh={refetch}>
      <ErrorNotice error={!offline && error} onRetry={refetch} />
      <FaceCard me={me} />
      <Documents>
        {me.enrolledAt ? <ConsentRow me={me} consent={data?.consent} /> : null}
        {couldLearn ? <NewConsentRow /> : null}
      </Documents>
      <RowGroup title={t('privacy.erase')}>
        <EraseRow scope="face" />
        <EraseRow scope="location" />
        <DeleteAccountRow detail={t('privacy.erasures.account.detail')} />
      </RowGroup>
      <HeldData counts={data?.counts} />
      {data?.requests.length > 0 ? (
        <RowGroup title={t('privacy.past')}>
          {data.requests.map(receipt => (
            <ListRow
              key={receipt.id}
              label={t(`privacy.erasures.${receipt.scope}.name`)}
              detail={f.dateTime(receipt.requestedAt)}
              right={<StatusChip status={receipt.status} />}
              onPress={() =>
                navigation.navigate(ROUTES.DELETION_RECEIPT, {receipt})
              }
            />
          ))}
        </RowGroup>
      ) : null}
    </Screen>
  );
}
