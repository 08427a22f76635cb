import {CODE_LENGTH} from '@punchwell/rules/limits';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CodeField} from 'react-native-confirmation-code-field';
import useBoxStyles from '@components/inputs/useBoxStyles';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';

export default function CodeCells({value, onChange, invalid}) {
  const {t} = useTranslation();
  const box = useBoxStyles();
  const styles = useStyles();
  return (
    <CodeField
      autoFocus
      aria-label={t('auth.code.label')}
      value={value}
      cellCount={CODE_LENGTH}
      // A pasted code may come with spaces, or with the words around it.
      maxLength={undefined}
      // A field with no caret has no Paste menu.
      caretHidden={false}
      onChangeText={typed =>
        onChange(typed.replace(/\D/g, '').slice(0, CODE_LENGTH))
      }
      keyboardType="number-pad"
      autoComplete="one-time-code"
      rootStyle={styles.cells}
      renderCell={({index, symbol, isFocused}) => (
        <View
          aria-hidden
          key={index}
          style={[
            box.box,
            styles.cell,
            invalid && box.invalid,
            isFocused && box.focused,
          ]}>
          {isFocused ? (
            <View style={styles.cursor} />
          ) : (
            <Text variant="code">{symbol}</Text>
          )}
        </View>
      )}
    />
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  cells: {justifyContent: 'center', gap: space.sm},
  cell: {flexShrink: 1, justifyContent: 'center', width: 45, height: 57},
  cursor: {width: 2, height: 24, backgroundColor: colors.brandText},
}));
