import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Stepper from '@components/controls/Stepper';
import OptionsSheet from '@components/sheets/OptionsSheet';
import useFormats from '@hooks/useFormats';
import useToday from '@hooks/useToday';
import {stageOf} from './wording';

/** Steps through `periods`, which are oldest first. `onChange` gets the wanted one's first day. */
export default function PeriodStepper({periods, period, onChange}) {
  const {t} = useTranslation();
  const f = useFormats();
  const today = useToday();
  const [choosing, setChoosing] = useState(false);

  const stageText = each => t(`payroll.stages.${stageOf(each, today)}`);
  const step = (label, target) => ({
    label,
    disabled: !target,
    onPress: () => onChange(target.from),
  });
  const newestFirst = [...periods].reverse();

  return (
    <>
      <Stepper
        range={f.dateRange(period.from, period.to)}
        caption={stageText(period)}
        previous={step(
          t('payroll.previous'),
          newestFirst.find(({from}) => from < period.from),
        )}
        next={step(
          t('payroll.next'),
          periods.find(({from}) => from > period.from),
        )}
        jump={{label: t('payroll.choose'), onPress: () => setChoosing(true)}}
      />
      <OptionsSheet
        visible={choosing}
        onClose={() => setChoosing(false)}
        title={t('payroll.choose')}
        options={newestFirst.map(each => ({
          value: each.from,
          label: f.dateRange(each.from, each.to),
          detail: stageText(each),
        }))}
        value={period.from}
        onSelect={onChange}
      />
    </>
  );
}
