import {useTranslation} from 'react-i18next';
import {errorText} from '@utils/errors';
import Notice from './Notice';

/** An error, or a text about one, shown where it happened and spoken. Draws nothing without one. */
export default function ErrorNotice({error, onRetry}) {
  const {t} = useTranslation();
  const text = error && errorText(error);

  return text ? (
    <Notice
      role="alert"
      tone="coral"
      text={text}
      action={onRetry && {label: t('common.tryAgain'), onPress: onRetry}}
    />
  ) : null;
}
