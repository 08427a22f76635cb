import {LANGUAGES} from '@punchwell/rules/limits';
import {useTranslation} from 'react-i18next';
import SegmentedField from '@components/inputs/SegmentedField';

export default function InvitationLanguageField() {
  const {t} = useTranslation();
  return (
    <SegmentedField
      name="locale"
      label={t('invitations.language')}
      options={LANGUAGES.map(lng => ({
        value: lng,
        label: t('common.languageName', {lng}),
      }))}
    />
  );
}
