import {LIMITS} from '@punchwell/rules/limits';
import {PAYROLL_FORMATS, namedCodes} from '@punchwell/rules/payrollFormats';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import Button from '@components/buttons/Button';
import NotLoaded from '@components/feedback/NotLoaded';
import FormScreen from '@components/forms/FormScreen';
import SelectField from '@components/inputs/SelectField';
import Screen from '@components/layout/Screen';
import {ROUTES} from '@constants/routes';
import useSave from '@hooks/useSave';
import {
  useFileCheckQuery,
  useFileSettingsQuery,
  useSaveFileSettingsMutation,
} from '@redux/endpoints/payroll';
import {changedFields} from '@utils/changedFields';
import {optionalText, requiredText} from '@utils/schemas';
import {toast} from '@utils/toast';
import useKeptFresh from '../useKeptFresh';
import {formatOptions} from '../wording';
import FileFields from './FileFields';
import Missing from './Missing';

const byName = (names, valueOf) =>
  Object.fromEntries(names.map(name => [name, valueOf(name)]));

/** A format's form. Every setting must be filled in, and so must each code that the file is `missing`. */
function formFor(format, saved, missing) {
  const settings = Object.keys(PAYROLL_FORMATS[format].settings ?? {});
  const codes = namedCodes(format);
  const isMissing = code =>
    missing.some(({kind, name}) => kind === 'code' && name === code);

  return {
    initialValues: {
      settings: byName(settings, name => saved.settings[name] ?? ''),
      codes: byName(codes, code => saved.codes[code] ?? ''),
    },
    schema: object({
      settings: object(byName(settings, () => requiredText(LIMITS.name))),
      codes: object(
        byName(codes, code =>
          (isMissing(code) ? requiredText : optionalText)(LIMITS.name),
        ),
      ),
    }),
  };
}

/** The organisation's file format and its settings, with what the file of the period at `from` still lacks. */
export default function PayrollFileScreen({navigation, route}) {
  const {from} = route.params;
  const {t} = useTranslation();
  const save = useSave();
  const [format, setFormat] = useState(route.params.format ?? 'csv');
  const saved = useFileSettingsQuery(format);
  const check = useKeptFresh(useFileCheckQuery({from, format}));
  const [saveSettings] = useSaveFileSettingsMutation();
  const {vendor} = PAYROLL_FORMATS[format];
  const missing = check.currentData?.missing ?? [];

  if (!saved.currentData) {
    return (
      <Screen plain title={t('payroll.file.title')}>
        <NotLoaded query={saved} />
      </Screen>
    );
  }

  return (
    <FormScreen
      key={format}
      title={t('payroll.file.title')}
      {...formFor(format, saved.currentData, missing)}
      onSubmit={async ({settings, codes}, {initialValues: before}) => {
        await save(
          saveSettings({
            format,
            settings: changedFields(before.settings, settings),
            codes: changedFields(before.codes, codes),
          }),
        );
        toast.success(t('payroll.file.saved'));
      }}>
      <SelectField
        label={t('payroll.file.format')}
        hint={t(`payroll.file.hints.${vendor ? 'vendor' : format}`, {vendor})}
        options={formatOptions(t)}
        value={format}
        onChange={setFormat}
      />
      <Missing missing={missing} format={format} onFixed={check.refetch} />
      <Button
        kind="secondary"
        icon="card-account-details-outline"
        label={t('payroll.people.title')}
        onPress={() => navigation.navigate(ROUTES.PAYROLL_PEOPLE, {format})}
      />
      {vendor ? <FileFields format={format} /> : null}
    </FormScreen>
  );
}
