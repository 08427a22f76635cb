import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Card from '@components/cards/Card';
import ListRow from '@components/cards/ListRow';
import ErrorNotice from '@components/feedback/ErrorNotice';
import LoadingState from '@components/feedback/LoadingState';
import Screen from '@components/layout/Screen';
import makeStyles from '@hooks/makeStyles';
import useAction from '@hooks/useAction';
import {isRefusal} from '@utils/errors';
import AuthIntro from './AuthIntro';

/** For an address with several accounts. `onRestart` is the way on once the code has run out. */
export default function EmployerChoice({choices, onChoose, onRestart}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {run, busy, error} = useAction(onChoose);

  return (
    <Screen plain title="" offlineText={null}>
      <AuthIntro
        title={t('auth.employer.title')}
        text={t('auth.employer.text')}
      />
      <ErrorNotice
        error={error}
        onRetry={isRefusal(error) ? onRestart : null}
      />
      {choices.map(({userId, name, userName}) => (
        <Card outlined key={userId} style={styles.card}>
          <ListRow
            icon="office-building-outline"
            tone="blue"
            label={name}
            detail={userName}
            disabled={busy}
            onPress={() => run(userId)}
          />
        </Card>
      ))}
      {busy ? (
        <View>
          <LoadingState text={t('auth.employer.signingIn')} />
        </View>
      ) : null}
    </Screen>
  );
}

const useStyles = makeStyles(({space}) => ({
  card: {paddingVertical: space.xs},
}));
