import {SECOND_MS, msBetween} from '@punchwell/rules/calendar';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Button from '@components/buttons/Button';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import useNow from '@hooks/useNow';

const WAIT_S = 60;

/** A countdown that becomes the link to send a new code. */
export default function ResendLink({sentAt, busy, onPress}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const waitedMs = Math.max(0, msBetween(sentAt, useNow(SECOND_MS)));
  const seconds = WAIT_S - Math.floor(waitedMs / SECOND_MS);
  return (
    <View style={styles.line}>
      {seconds > 0 ? (
        <Text variant="note" color="secondary" center>
          {t('auth.code.resendIn', {seconds})}
        </Text>
      ) : (
        <Button
          kind="link"
          label={t('auth.code.resend')}
          busy={busy}
          onPress={onPress}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({space}) => ({
  line: {justifyContent: 'center', minHeight: space.touch},
}));
