import {IMPORT_FIELDS} from '@punchwell/rules/peopleImport';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import ErrorNotice from '@components/feedback/ErrorNotice';
import SelectField from '@components/inputs/SelectField';
import SwitchField from '@components/inputs/SwitchField';
import Screen from '@components/layout/Screen';
import Text from '@components/text/Text';
import useAction from '@hooks/useAction';
import {selectJobList} from '@redux/jobSelectors';

const UNUSED = 0;

/** A column's letters in a spreadsheet: 28 is AB. */
const lettersOf = number =>
  number > 0
    ? lettersOf(Math.floor((number - 1) / 26)) +
      String.fromCharCode(65 + ((number - 1) % 26))
    : '';

/** A column serves one field, so choosing it takes it from any other. */
const withColumn = (columns, field, number) =>
  Object.fromEntries([
    ...Object.entries(columns).filter(
      ([name, at]) => name !== field && at !== number,
    ),
    ...(number === UNUSED ? [] : [[field, number]]),
  ]);

/** Lets the manager say which sheet to read, and which column is which. */
export default function ColumnsStep({list, onDone}) {
  const {t} = useTranslation();
  const usesJobs = useSelector(selectJobList).length > 0;
  const {sheet, sheets, hasHeadings, headings} = list.answer;
  const [edited, setEdited] = useState(null);
  const columns = edited ?? list.answer.columns;

  // Those that were found come first, and stay in place while the manager chooses.
  const isFound = field => field in list.answer.columns;
  const fields = IMPORT_FIELDS.filter(
    field => usesJobs || field !== 'jobs',
  ).sort((a, b) => isFound(b) - isFound(a));
  const reread = useAction(async changes => {
    await list.choose({...changes, columns: undefined});
    setEdited(null);
  });
  const apply = useAction(async () => {
    if (Object.keys(columns).length === 0) throw t('peopleImport.noNames');
    if (edited || list.answer.isGuess) await list.choose({columns});
    onDone();
  });

  const options = [
    {value: UNUSED, label: t('peopleImport.columns.unused')},
    ...headings.map((heading, at) => ({
      value: at + 1,
      label: [lettersOf(at + 1), heading].filter(Boolean).join(' · '),
    })),
  ];

  return (
    <Screen
      plain
      title={t('peopleImport.columns.title')}
      onBack={apply.error ? onDone : apply.run}
      offlineText={t('peopleImport.offline')}
      footer={
        <>
          <ErrorNotice error={apply.error ?? reread.error} />
          <Button
            label={t('common.done')}
            busy={list.isReading}
            onPress={apply.run}
          />
        </>
      }>
      <Text variant="note" color="secondary">
        {t('peopleImport.columns.text')}
      </Text>
      {sheets.length > 1 ? (
        <SelectField
          label={t('peopleImport.columns.sheet')}
          options={sheets.map(name => ({value: name, label: name}))}
          value={sheet}
          onChange={name => reread.run({sheet: name, hasHeadings: undefined})}
        />
      ) : null}
      <SwitchField
        label={t('peopleImport.columns.hasHeadings')}
        value={hasHeadings}
        onChange={value => reread.run({hasHeadings: value})}
      />
      {fields.map(field => (
        <SelectField
          key={field}
          label={t(`peopleImport.fields.${field}`)}
          placeholder={t('peopleImport.columns.unused')}
          summary={columns[field] ? null : ''}
          options={options}
          value={columns[field] ?? UNUSED}
          onChange={number => setEdited(withColumn(columns, field, number))}
        />
      ))}
    </Screen>
  );
}
