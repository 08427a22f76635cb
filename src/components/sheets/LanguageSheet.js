import {LANGUAGES} from '@punchwell/rules/limits';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {selectLanguage} from '@redux/selectors';
import {languageChosen} from '@redux/slices/preferences';
import OptionsSheet from './OptionsSheet';

/** Switches the app's language. Each one is named in itself. */
export default function LanguageSheet(sheet) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const language = useSelector(selectLanguage);
  return (
    <OptionsSheet
      {...sheet}
      title={t('common.language')}
      options={LANGUAGES.map(lng => ({
        value: lng,
        label: t('common.languageName', {lng}),
      }))}
      value={language}
      onSelect={chosen => dispatch(languageChosen(chosen))}
    />
  );
}
