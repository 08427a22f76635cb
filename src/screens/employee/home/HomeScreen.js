import {useState} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {useSelector} from 'react-redux';
import RestoreNotices from '@components/feedback/RestoreNotices';
import Screen from '@components/layout/Screen';
import ScreenBody from '@components/layout/ScreenBody';
import useGreeting from '@hooks/useGreeting';
import useNow from '@hooks/useNow';
import {useServices} from '@providers/RuntimeProvider';
import {selectAwaitsRealEnd, selectQuestion} from '@redux/leavingSelectors';
import {selectCurrentEntry, selectFailedPunch} from '@redux/punchSelectors';
import UnknownServerNotice from '@screens/employers/UnknownServerNotice';
import WorkingElsewhere from '@screens/employers/WorkingElsewhere';
import ConfirmPrompt from '@screens/payroll/payslip/ConfirmPrompt';
import ForgottenQuestion from '../leaving/ForgottenQuestion';
import LateClockOutQuestion from '../leaving/LateClockOutQuestion';
import RealEndSheet from '../leaving/RealEndSheet';
import AskedNotice from './AskedNotice';
import ClockDeck from './ClockDeck';
import Decisions from './Decisions';
import FailedPunchCard from './FailedPunchCard';
import Guidance from './Guidance';
import LearningOffer from './LearningOffer';
import LockNotice from './LockNotice';
import News from './News';
import Shifts from './Shifts';
import Totals from './Totals';
import WaitingStrip from './WaitingStrip';

// With large text on a small phone, the greeting gives its room to the clock.
const CRAMPED_HEIGHT = 450;

const QUESTIONS = {
  forgotten: ForgottenQuestion,
  late_clock_out: LateClockOutQuestion,
};

/** The day so far scrolls. The clock is pinned under it, so the thumb always finds the button. */
export default function HomeScreen() {
  const now = useNow();
  const {sync, punches} = useServices();
  const entry = useSelector(selectCurrentEntry);
  const failed = useSelector(selectFailedPunch);
  const question = useSelector(state => selectQuestion(state, now));
  const awaitsRealEnd = useSelector(selectAwaitsRealEnd);
  const Question = !failed && QUESTIONS[question?.kind];
  // The entry whose real end is being typed.
  const [ending, setEnding] = useState(null);
  const {height, fontScale} = useWindowDimensions();
  const cramped = height / fontScale < CRAMPED_HEIGHT;
  const greeting = useGreeting(now, {brief: cramped});
  const isIdle = !entry && !failed && !Question;
  // A forgotten shift would fill the totals with hours that nobody worked, and beside the
  // timer of one that doesn't count yet they would stand still.
  const showsTotals = entry
    ? !(Question && question.entry === entry) && entry.standing !== 'held'
    : !awaitsRealEnd;

  return (
    <Screen
      {...greeting}
      strip={<WaitingStrip brief={cramped} />}
      scroll={false}
      contentStyle={styles.edgeToEdge}>
      {/* Each punch scrolls back to the top, where anything that it needs is said. */}
      <ScreenBody key={failed?.clientId ?? entry?.state} onRefresh={sync.now}>
        {failed ? <FailedPunchCard punch={failed} /> : null}
        {Question ? (
          <Question
            entry={question.entry}
            now={now}
            onOtherTime={() => setEnding(question.entry)}
            onDismiss={() => punches.dismissNotice(question.key)}
          />
        ) : null}
        <UnknownServerNotice />
        <WorkingElsewhere />
        <LockNotice />
        <Guidance entry={entry} />
        <News now={now} onSendEnd={setEnding} />
        <AskedNotice now={now} />
        <RestoreNotices />
        <Decisions now={now} />
        {isIdle ? <ConfirmPrompt /> : null}
        {showsTotals ? <Totals entry={entry} /> : null}
        <Shifts entry={entry} now={now} />
        {isIdle ? <LearningOffer /> : null}
      </ScreenBody>
      <ClockDeck
        entry={entry}
        asking={Boolean(Question)}
        undecided={Boolean(failed)}
      />
      {ending ? (
        <RealEndSheet entry={ending} onClose={() => setEnding(null)} />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: {gap: 0, paddingHorizontal: 0, paddingVertical: 0},
});
