import {useTranslation} from 'react-i18next';
import IconButton from '@components/buttons/IconButton';
import Input from '@components/inputs/Input';
import {useToolbarSize} from '@components/layout/Toolbar';

export default function SearchField({value, onChange, label}) {
  const {t} = useTranslation();
  const name = label ?? t('common.search');
  const size = useToolbarSize();
  return (
    <Input
      role="searchbox"
      aria-label={name}
      placeholder={name}
      icon="magnify"
      boxStyle={size}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      right={
        value ? (
          <IconButton
            icon="close-circle"
            size={20}
            color="placeholder"
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        ) : null
      }
    />
  );
}
