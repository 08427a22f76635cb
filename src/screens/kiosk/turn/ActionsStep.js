import {
  BREAK_END,
  BREAK_START,
  CLOCK_IN,
  CLOCK_OUT,
  SWITCH,
} from '@punchwell/rules/punches';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import Notice from '@components/feedback/Notice';
import Row from '@components/layout/Row';
import OptionsSheet from '@components/sheets/OptionsSheet';
import {selectKiosk} from '@redux/kioskSelectors';
import {selectOffline} from '@redux/selectors';
import ClockButton from '@screens/employee/home/ClockButton';
import {PUNCH_LOOKS} from '@screens/employee/home/punchLooks';
import SideButton from '@screens/employee/home/SideButton';
import StatePill from '@screens/employee/home/StatePill';
import {errorText} from '@utils/errors';
import Settling from '../Settling';
import LeftAtQuestion from './LeftAtQuestion';
import {pinStep, proofStep} from './steps';
import TurnScreen from './TurnScreen';

const PILLS = {out: 'closed', in: 'open', onBreak: 'onBreak'};
const ALL = [CLOCK_IN, BREAK_START, BREAK_END, CLOCK_OUT];

/** The likeliest punch first, as on Home. */
function kindsFor({state, startAsked, endAsked}, {maySwitch, showsAll}) {
  // Anyone could have asked for that start, so it mustn't keep them from one that counts.
  const afresh = startAsked ? [CLOCK_IN] : [];
  if (state === 'in')
    return [CLOCK_OUT, BREAK_START, ...(maySwitch ? [SWITCH] : []), ...afresh];
  if (state === 'onBreak') return [BREAK_END, CLOCK_OUT, ...afresh];
  if (showsAll) return [CLOCK_OUT, BREAK_START, BREAK_END];
  return endAsked ? [CLOCK_IN, CLOCK_OUT] : [CLOCK_IN];
}

/** The jobs that a Switch here could go to. From another site, their present one is among them. */
function useSwitchChoices({jobId, jobIds, isElsewhere}) {
  const {jobs} = useSelector(selectKiosk);
  return jobs.filter(({id}) =>
    id === jobId ? isElsewhere : jobIds.includes(id),
  );
}

/** What someone who is on the clock can do next. `showsAll` is for one whom the list wrongly has as out. */
export default function ActionsStep({
  door,
  person,
  refusal,
  showsAll,
  go,
  leave,
}) {
  const {t} = useTranslation();
  const offline = useSelector(selectOffline);
  const size = Math.min(232, Math.round(useWindowDimensions().height * 0.31));
  const jobs = useSwitchChoices(person);
  const [sheet, setSheet] = useState(null);
  const [isStillWorking, setIsStillWorking] = useState(false);
  const maySwitch = jobs.length > 0 || person.isElsewhere;
  const [main, ...sides] = kindsFor(person, {maySwitch, showsAll});

  const begin = (kind, fields) => go(proofStep(door, person, kind, fields));
  function press(kind) {
    if (kind !== SWITCH) return begin(kind);
    return jobs.length > 1
      ? setSheet('jobs')
      : begin(SWITCH, {jobId: jobs[0]?.id});
  }
  const button = kind => ({
    kind,
    label: t(`clock.action.${kind}`),
    onPress: () => press(kind),
  });

  const notice =
    (refusal && errorText(refusal)) ||
    (person.isElsewhere && t('kiosk.actions.elsewhere')) ||
    (person.endAsked && t('kiosk.actions.endAsked')) ||
    (person.startAsked && t('kiosk.actions.startAsked'));
  const message = (
    <>
      {person.endAsked || (showsAll && person.state === 'out') ? null : (
        <StatePill state={PILLS[person.state]} />
      )}
      {notice ? (
        <Notice
          large
          role="status"
          tone="yellow"
          text={notice}
          style={styles.wide}
        />
      ) : null}
    </>
  );

  return (
    <Settling>
      <TurnScreen person={person} message={message} onCancel={leave}>
        {person.forgottenSince && !isStillWorking ? (
          <LeftAtQuestion
            since={person.forgottenSince}
            onAnswer={leftAt => begin(CLOCK_OUT, {leftAt})}
            onStillWorking={() => setIsStillWorking(true)}
          />
        ) : (
          <>
            <ClockButton {...button(main)} size={size} />
            <Row wrap gap="xl" style={styles.sides}>
              {sides.map(kind => (
                <SideButton key={kind} large {...button(kind)} />
              ))}
            </Row>
          </>
        )}
        {/* The list may be behind, or have them out on a colleague's word. */}
        {offline || person.endAsked ? (
          <Button
            kind="link"
            label={t('kiosk.actions.other')}
            onPress={() => setSheet('kinds')}
          />
        ) : null}
        {offline ? null : (
          <Button
            kind="link"
            icon="chart-box-outline"
            label={t('kiosk.list.modes.hours')}
            onPress={() => go(pinStep(door, person))}
          />
        )}
      </TurnScreen>
      <OptionsSheet
        visible={sheet === 'jobs'}
        title={t('jobs.switch.titles.job')}
        subtitle={person.name}
        options={jobs.map(({id, name}) => ({
          ...PUNCH_LOOKS[SWITCH],
          large: true,
          value: id,
          label: name,
        }))}
        onSelect={jobId => begin(SWITCH, {jobId})}
        onClose={() => setSheet(null)}
      />
      <OptionsSheet
        visible={sheet === 'kinds'}
        title={t('kiosk.actions.other')}
        subtitle={person.name}
        options={ALL.filter(kind => ![main, ...sides].includes(kind)).map(
          kind => ({
            ...PUNCH_LOOKS[kind],
            large: true,
            value: kind,
            label: t(`clock.action.${kind}`),
          }),
        )}
        onSelect={kind => begin(kind)}
        onClose={() => setSheet(null)}
      />
    </Settling>
  );
}

const styles = StyleSheet.create({
  wide: {alignSelf: 'stretch'},
  sides: {alignItems: 'flex-start', justifyContent: 'center', marginTop: 8},
});
