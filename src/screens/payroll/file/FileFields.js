import {PAYROLL_FORMATS, namedCodes} from '@punchwell/rules/payrollFormats';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import SegmentedField from '@components/inputs/SegmentedField';
import TextField from '@components/inputs/TextField';
import SectionTitle from '@components/text/SectionTitle';
import Text from '@components/text/Text';

const AS_TYPED = {autoCapitalize: 'none', autoCorrect: false};

/** A vendor's settings, and its name for each pay code. */
export default function FileFields({format}) {
  const {t} = useTranslation();
  const {vendor, settings = {}} = PAYROLL_FORMATS[format];
  const aboutCodes = part =>
    t(
      [
        `payroll.file.codes.${format}.${part}`,
        `payroll.file.codes.usual.${part}`,
      ],
      {vendor},
    );

  return (
    <>
      {Object.entries(settings).map(([name, {options}]) => {
        const field = {
          name: `settings.${name}`,
          label: t(`payroll.file.settings.${name}.label`),
          hint: t(`payroll.file.settings.${name}.hint`),
        };
        return options ? (
          <SegmentedField
            key={name}
            {...field}
            options={options.map(value => ({
              value,
              label: t(`payroll.file.settings.${name}.${value}`),
            }))}
          />
        ) : (
          <TextField key={name} {...field} {...AS_TYPED} />
        );
      })}
      <View>
        <SectionTitle title={aboutCodes('title')} />
        <Text variant="caption" color="secondary">
          {aboutCodes('hint')}
        </Text>
      </View>
      {namedCodes(format).map(code => (
        <TextField
          key={code}
          name={`codes.${code}`}
          label={t(`payCodes.${code}`)}
          {...AS_TYPED}
        />
      ))}
    </>
  );
}
