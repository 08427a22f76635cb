import {useTranslation} from 'react-i18next';
import {errorText} from '@utils/errors';
import EmptyState from './EmptyState';

export default function ErrorState({error, onRetry, title, text}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      picture={error?.code === 'offline' ? 'offline' : 'error'}
      title={title ?? t('common.loadFailed')}
      text={text ?? errorText(error)}
      action={onRetry && {label: t('common.tryAgain'), onPress: onRetry}}
    />
  );
}
