import {isAdjustment, negated} from '@punchwell/rules/periodPay';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ListRow from '@components/cards/ListRow';
import RowGroup from '@components/cards/RowGroup';
import NotLoaded from '@components/feedback/NotLoaded';
import Notice from '@components/feedback/Notice';
import Screen from '@components/layout/Screen';
import UnconfirmedNote from '@components/text/UnconfirmedNote';
import {ROUTES} from '@constants/routes';
import useFormats from '@hooks/useFormats';
import useToday from '@hooks/useToday';
import {changeTexts} from '@utils/hoursWording';
import {ANSWER_LOOKS} from '../answerLooks';
import JobHours from '../JobHours';
import PayCard from '../PayCard';
import {hoursTexts} from '../wording';
import AnswerButtons from './AnswerButtons';
import DayLines from './DayLines';
import useMyPeriod from './useMyPeriod';

/** What a closed period paid me, or what an open one has so far. */
export default function PeriodPayslip({period, stepper, ...screen}) {
  const {t} = useTranslation();
  const f = useFormats();
  const {push} = useNavigation();
  const {from, to} = period;
  const hasEnded = to < useToday();
  const {range, figures, hasUnsent, answer, ...record} = useMyPeriod(period);

  const isClosed = period.status === 'closed';
  if (!isClosed && !range.isHere) {
    return (
      <Screen {...screen}>
        {stepper}
        <NotLoaded query={range} />
      </Screen>
    );
  }

  const {lines} = isClosed ? period : record;
  const adjustments = lines.filter(line => isAdjustment(period, line));
  const ownDays = lines.filter(line => !isAdjustment(period, line));

  return (
    <Screen
      {...screen}
      footer={
        hasEnded && range.isHere && !hasUnsent ? (
          <AnswerButtons
            key={from}
            from={from}
            figures={figures}
            isConfirmed={answer?.status === 'confirmed'}
          />
        ) : null
      }>
      {stepper}
      {hasUnsent ? (
        <Notice tone="yellow" text={t('payroll.payslip.unsent')} />
      ) : null}
      {answer ? (
        <Notice
          {...ANSWER_LOOKS[answer.status]}
          text={t(`payroll.confirm.mine.${answer.status}`, {
            day: f.dayMonth(answer.createdAt),
            note: answer.note,
          })}
        />
      ) : null}
      <PayCard
        label={isClosed ? t('payroll.closedTotal') : t('payroll.payslip.total')}
        lines={lines}
        adjustments={adjustments}
        notes={[!isClosed && t('payroll.payslip.open')]}
      />
      <UnconfirmedNote hours={lines} />
      {isClosed && range.isHere ? (
        <DayLines
          title={t('payroll.payslip.changed')}
          note={t('payroll.payslip.changedNote')}
          lines={[...figures, ...negated(ownDays)]}
          write={changeTexts}
        />
      ) : null}
      <DayLines
        title={t('payroll.adjustments')}
        note={t('payroll.payslip.adjustmentsNote')}
        lines={adjustments}
        write={changeTexts}
      />
      <DayLines
        title={t('payroll.payslip.days')}
        lines={ownDays}
        write={hoursTexts}
      />
      <JobHours lines={lines} />
      <RowGroup>
        <ListRow
          icon="calendar-range-outline"
          label={t('payroll.payslip.otherDates')}
          onPress={() => push(ROUTES.PAYSLIP, {dates: {from, to}})}
        />
      </RowGroup>
    </Screen>
  );
}
