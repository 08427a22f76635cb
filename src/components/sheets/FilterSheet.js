import {useTranslation} from 'react-i18next';
import OptionsSheet from './OptionsSheet';

/** Narrows a list to one option. Its first row, whose value is null, shows everything again. */
export default function FilterSheet({allLabel, options, value, ...props}) {
  const {t} = useTranslation();
  const all = {value: null, label: allLabel ?? t('common.all')};
  return (
    <OptionsSheet
      title={t('common.filter')}
      {...props}
      options={[all, ...options]}
      value={value ?? null}
    />
  );
}
