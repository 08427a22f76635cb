import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {announce} from '@utils/announce';
import {errorText} from '@utils/errorText';
import Notice from './Notice';

/** An error, or a text about one, shown where it happened and spoken. Draws nothing without one. */
export default function ErrorNotice({error, onRetry}) {
  const {t} = useTranslation();
  const text = error && (typeof error === 'string' ? error : errorText(error));

  useEffect(() => {
    if (text) {
      announce(text);
    }
  }, [text]);

  return text ? (
    <Notice
      role="alert"
      tone="coral"
      text={text}
      action={onRetry && {label: t('common.tryAgain'), onPress: onRetry}}
    />
  ) : null;
}
