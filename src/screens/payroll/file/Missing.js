import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Cautions from '@components/feedback/Cautions';
import useCan from '@hooks/useCan';
import PayrollIdSheet from '../people/PayrollIdSheet';

const MOST_NAMED = 8;

/** Names what a file can't be made without, and leads through the people whom that concerns. */
export default function Missing({missing, format, onFixed}) {
  const {t} = useTranslation();
  const setsNames = useCan('managePeople');
  const [fixing, setFixing] = useState(null);

  const people = missing.filter(({userId}) => userId);
  const fixable = people.filter(({kind}) => setsNames || kind === 'payroll_id');
  const more = missing.length - MOST_NAMED;

  function textOf({kind, name}) {
    if (kind === 'setting') return t(`payroll.file.settings.${name}.label`);
    return t(`payroll.missing.${kind}`, {
      name: kind === 'code' ? t(`payCodes.${name}`) : name,
    });
  }

  return (
    <>
      <Cautions
        title={t('payroll.missing.title')}
        lines={[
          ...missing.slice(0, MOST_NAMED).map(textOf),
          more > 0 && t('payroll.missing.more', {number: more}),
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
