import {useNavigation} from '@react-navigation/native';
import {FormikProvider} from 'formik';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '@components/buttons/Button';
import ButtonRow from '@components/buttons/ButtonRow';
import ErrorNotice from '@components/feedback/ErrorNotice';
import Screen from '@components/layout/Screen';
import Text from '@components/text/Text';
import {PINNED_GROWTH} from '@constants/type';
import makeStyles from '@hooks/makeStyles';
import useForm from '@hooks/useForm';
import {toast} from '@utils/toast';
import DiscardGuard from './DiscardGuard';
import useLatestValues from './useLatestValues';

/**
 * A screen that is one form. Once `onSubmit` has resolved it calls `onSaved`, or else goes back.
 * With `latestValues`, it follows what others do to its record meanwhile.
 */
export default function FormScreen({
  initialValues,
  latestValues,
  schema,
  onSubmit,
  onSaved,
  submitLabel,
  secondary,
  guard = true,
  children,
  ...screen
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const [pressed, setPressed] = useState(null);
  // What follows the save that is under way, if one is.
  const afterSave = useRef(null);

  const form = useForm({
    initialValues,
    schema,
    async onSubmit(values) {
      try {
        const result = await onSubmit(values, form);
        if (navigation.isFocused()) {
          await afterSave.current(result, form);
        }
      } catch (error) {
        if (!navigation.isFocused()) {
          toast.error(error);
        }
        throw error;
      }
    },
  });

  useLatestValues(form, latestValues);

  async function save(button, then = () => navigation.goBack()) {
    if (afterSave.current) {
      return;
    }
    afterSave.current = then;
    setPressed(button);
    await form.submit().finally(() => (afterSave.current = null));
  }

  const submit = () => save('main', onSaved);
  const busy = button => form.isSubmitting && pressed === button;
  const shared = {...form, submit};

  const footer = (
    <>
      <ErrorNotice error={form.problem} />
      {form.hasErrors && !form.problem ? (
        <Text
          variant="caption"
          color="error"
          center
          maxFontSizeMultiplier={PINNED_GROWTH}>
          {t('common.form.checkFields')}
        </Text>
      ) : null}
      <ButtonRow>
        {secondary ? (
          <Button
            kind="secondary"
            label={secondary.label}
            busy={busy('secondary')}
            onPress={() => save('secondary', secondary.onSaved)}
          />
        ) : null}
        <Button
          label={submitLabel ?? t('common.save')}
          busy={busy('main')}
          onPress={submit}
        />
      </ButtonRow>
    </>
  );

  return (
    <FormikProvider value={shared}>
      <Screen
        plain
        contentStyle={styles.fields}
        offlineText={t('common.form.offline')}
        footer={footer}
        {...screen}>
        {typeof children === 'function' ? children(shared) : children}
      </Screen>
      <DiscardGuard
        dirty={guard && form.dirty}
        mayLeave={() => afterSave.current !== null}
      />
    </FormikProvider>
  );
}

const useStyles = makeStyles(({space}) => ({fields: {gap: space.lg}}));
