import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {changedFields, reapply} from '@utils/changedFields';

/**
 * Keeps an open form up with `latest`, its record's values as they now are. What was typed stays,
 * and the form says so if someone else has changed one of the same fields.
 */
export default function useLatestValues(form, latest = {}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  useEffect(() => {
    const {initialValues: before, values, errors, status} = form;
    const theirs = changedFields(before, latest);
    if (Object.keys(theirs).length === 0 || form.isSubmitting) return;

    const edits = changedFields(before, values);
    const now = {...before, ...theirs};
    // A form that has saved is still there while it slides away.
    const clashes =
      navigation.isFocused() &&
      Object.keys(changedFields(values, theirs)).some(name => name in edits);
    form.resetForm({values: now});
    form.setValues(reapply(edits, before, now));
    form.setErrors(errors);
    form.setStatus(clashes ? t('team.merged') : status);
  });
}
