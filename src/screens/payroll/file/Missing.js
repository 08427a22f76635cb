import {groupBy} from '@punchwell/rules/totals';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Cautions from '@components/feedback/Cautions';
import useCan from '@hooks/useCan';
import useFewNames from '@hooks/useFewNames';
import PayrollIdSheet from '../people/PayrollIdSheet';

/** Names what a file can't be made without, and leads through the people whom that concerns. */
export default function Missing({missing, format, onFixed}) {
  const {t} = useTranslation();
  const setsNames = useCan('managePeople');
  const whose = useFewNames();
  const [fixing, setFixing] = useState(null);

  const people = missing.filter(({userId}) => userId);
  const fixable = people.filter(({kind}) => setsNames || kind === 'payroll_id');
  const fields = missing.filter(({userId}) => !userId);

  const fieldText = ({kind, name}) =>
    kind === 'code'
      ? t('payroll.missing.code', {name: t(`payCodes.${name}`)})
      : t(`payroll.file.settings.${name}.label`);
  const peopleText = ([kind, items]) =>
    t(`payroll.missing.${kind}`, {name: whose(items)});

  return (
    <>
      <Cautions
        title={t('payroll.missing.title')}
        lines={[
          ...fields.map(fieldText),
          ...[...groupBy(people, item => item.kind)].map(peopleText),
          fixable.length < people.length && t('payroll.missing.askManager'),
        ].filter(Boolean)}
        action={
          fixable.length > 0 && {
            label: t('payroll.missing.fix', {count: fixable.length}),
            onPress: () => setFixing(fixable.map(({userId}) => userId)),
          }
        }
      />
      {fixing ? (
        <PayrollIdSheet
          userIds={fixing}
          format={format}
          onClose={() => {
            setFixing(null);
            onFixed();
          }}
        />
      ) : null}
    </>
  );
}
