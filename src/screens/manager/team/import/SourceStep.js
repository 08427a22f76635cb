import {LIMITS} from '@punchwell/rules/limits';
import {useTranslation} from 'react-i18next';
import Button from '@components/buttons/Button';
import EmptyState from '@components/feedback/EmptyState';
import ErrorNotice from '@components/feedback/ErrorNotice';
import TextField from '@components/inputs/TextField';
import Screen from '@components/layout/Screen';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import useAction from '@hooks/useAction';
import {useDevice} from '@providers/RuntimeProvider';
import {errorText} from '@utils/errors';

/** Takes a file, or pasted rows. */
export default function SourceStep({text, onText, onRead}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {documents} = useDevice();

  const pick = useAction(async () => {
    const document = await documents.pick({maxBytes: LIMITS.importBytes.max});
    if (document) await onRead({document});
  });
  const paste = useAction(() => onRead({text}));

  function type(next) {
    paste.clearError();
    onText(next);
  }

  return (
    <Screen
      plain
      title={t('peopleImport.title')}
      offlineText={t('peopleImport.offline')}
      footer={
        text.trim() ? (
          <Button
            label={t('peopleImport.source.read')}
            busy={paste.busy}
            onPress={paste.run}
          />
        ) : null
      }>
      <EmptyState
        compact
        picture="people"
        title={t('peopleImport.source.title')}
        text={t('peopleImport.source.text')}
      />
      <Button
        kind={text.trim() ? 'secondary' : 'primary'}
        icon="file-table-outline"
        label={t('peopleImport.source.choose')}
        busy={pick.busy}
        onPress={pick.run}
      />
      <ErrorNotice error={pick.error} />
      <Text variant="caption" color="secondary" center>
        {t('peopleImport.source.limits', {
          rows: LIMITS.importRows.max,
          megabytes: LIMITS.importBytes.max / 2 ** 20,
        })}
      </Text>
      <TextField
        multiline
        scrollEnabled
        label={t('peopleImport.source.paste')}
        hint={t('peopleImport.source.pasteHint')}
        placeholder={t('peopleImport.source.example')}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        value={text}
        onChange={type}
        error={paste.error && errorText(paste.error)}
        style={styles.paste}
        boxStyle={styles.box}
      />
    </Screen>
  );
}

const useStyles = makeStyles(({space}) => ({
  paste: {marginTop: space.sm},
  box: {height: 150, alignItems: 'stretch'},
}));
