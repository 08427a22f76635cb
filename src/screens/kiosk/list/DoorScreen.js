import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector, useStore} from 'react-redux';
import Button from '@components/buttons/Button';
import SearchField from '@components/controls/SearchField';
import AboveToasts from '@components/feedback/AboveToasts';
import EmptyState from '@components/feedback/EmptyState';
import OfflineStrip from '@components/feedback/OfflineStrip';
import makeStyles from '@hooks/makeStyles';
import useIsTablet from '@hooks/useIsTablet';
import {useServices} from '@providers/RuntimeProvider';
import {
  selectKiosk,
  selectKioskPeople,
  selectKioskPerson,
  selectKioskUnsent,
} from '@redux/kioskSelectors';
import {selectOffline} from '@redux/selectors';
import LanguageButton from '@screens/auth/LanguageButton';
import FirstFetch from '@screens/session/FirstFetch';
import {search} from '@utils/search';
import Settling from '../Settling';
import {firstStep} from '../turn/steps';
import DoorHeader from './DoorHeader';
import PeopleGrid from './PeopleGrid';
import RefusedNotice from './RefusedNotice';

const MOST_WITHOUT_SEARCH = 12;

/** What a tap on a name is for: the likeliest `punch`, their `hours`, or any of the `actions`. */
function ModeButtons({mode, onMode, onBegin}) {
  const {t} = useTranslation();
  const offline = useSelector(selectOffline);
  if (mode !== 'punch') {
    return (
      <>
        {mode === 'hours' ? (
          <Button
            kind="link"
            label={t('kiosk.list.notListed')}
            onPress={() => onBegin({step: 'name'})}
          />
        ) : null}
        <Button
          kind="secondary"
          label={t('common.cancel')}
          onPress={() => onMode('punch')}
        />
      </>
    );
  }
  // With no signal there are no hours to see, and the list may not know who has clocked in elsewhere.
  const other = offline ? 'actions' : 'hours';
  return (
    <Button
      kind="secondary"
      icon={offline ? 'logout' : 'chart-box-outline'}
      label={t(`kiosk.list.modes.${other}`)}
      onPress={() => onMode(other)}
    />
  );
}

function Strip() {
  const {t} = useTranslation();
  const count = useSelector(state => selectKioskUnsent(state).length);
  return (
    <OfflineStrip
      text={
        count > 0
          ? t('kiosk.list.offlineWaiting', {count})
          : t('clock.strip.offline')
      }
    />
  );
}

function List({onBegin}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const store = useStore();
  const services = useServices();
  const {left, right} = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const people = useSelector(selectKioskPeople);
  const [mode, setMode] = useState('punch');
  const [query, setQuery] = useState('');

  const choose = useCallback(
    userId => {
      const person = selectKioskPerson(store.getState(), userId);
      if (person)
        onBegin(
          {userId, ...firstStep({store, services}, person, mode)},
          person.locale,
        );
    },
    [store, services, mode, onBegin],
  );

  const empty = query ? (
    <EmptyState
      compact
      picture="search"
      title={t('common.noMatches')}
      text={t('kiosk.list.noMatches')}
    />
  ) : (
    <EmptyState
      picture="people"
      title={t('kiosk.list.emptyTitle')}
      text={t('kiosk.list.emptyText')}
    />
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, {paddingLeft: left, paddingRight: right}]}>
      <AboveToasts>
        <DoorHeader mode={mode} compact={!isTablet}>
          {people.length > MOST_WITHOUT_SEARCH || query ? (
            <View style={styles.search}>
              <SearchField
                label={t('kiosk.list.search')}
                value={query}
                onChange={setQuery}
              />
            </View>
          ) : null}
          <ModeButtons mode={mode} onMode={setMode} onBegin={onBegin} />
          <LanguageButton style={styles.language} />
        </DoorHeader>
        <Strip />
      </AboveToasts>
      <RefusedNotice />
      <PeopleGrid
        people={search(people, query, ({name}) => name)}
        onChoose={choose}
        empty={empty}
      />
    </KeyboardAvoidingView>
  );
}

/** The site's people. A tap on a name begins that person's turn. */
export default function DoorScreen({onBegin}) {
  return useSelector(selectKiosk) ? (
    <Settling>
      <List onBegin={onBegin} />
    </Settling>
  ) : (
    <FirstFetch />
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  screen: {flex: 1, backgroundColor: colors.page},
  search: {flexGrow: 1, flexBasis: 260},
  language: {marginLeft: 'auto', marginRight: -space.sm},
}));
