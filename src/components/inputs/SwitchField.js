import {Pressable, StyleSheet, Switch} from 'react-native';
import ListRow from '@components/cards/ListRow';
import Row from '@components/layout/Row';
import useFormField from '@hooks/useFormField';
import useTheme from '@hooks/useTheme';
import Field from './Field';

/** The whole row takes a tap. Screen readers meet the switch itself. */
export default function SwitchField({label, hint, ...binding}) {
  const {colors} = useTheme();
  const {value, error, setValue} = useFormField(binding);
  return (
    <Field error={error}>
      <Row gap="md">
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => setValue(!value)}
          style={styles.label}>
          <ListRow label={label} detail={hint} />
        </Pressable>
        <Switch
          // The native switch ignores `aria-label`.
          accessibilityLabel={label}
          value={Boolean(value)}
          onValueChange={setValue}
          trackColor={{false: colors.border, true: colors.brand}}
          ios_backgroundColor={colors.border}
          thumbColor={colors.white}
          activeThumbColor={colors.white}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({label: {flex: 1}});
