import {auditSteps} from '@punchwell/rules/audit';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import ErrorNotice from '@components/feedback/ErrorNotice';
import LoadingState from '@components/feedback/LoadingState';
import Text from '@components/text/Text';
import useFormatsOn from '@hooks/useFormatsOn';
import {selectPartAfter} from '@redux/switchSelectors';
import HistoryStep from './HistoryStep';
import {movesDate} from './historyWording';
import Section from './Section';

export default function HistoryCard({entry, story}) {
  const {t} = useTranslation();
  const f = useFormatsOn(entry.workDate);
  const next = useSelector(state => selectPartAfter(state, entry));
  const {data, refetch} = story;
  const audit = data?.audit ?? entry.audit;
  const error = entry.audit ? null : story.error;
  const steps = auditSteps(audit ?? []);
  const dated = steps.some(step => movesDate(step, f));

  return (
    <Section title={t('timesheets.history.title')}>
      {audit ? (
        <View>
          {steps.map(step => (
            <HistoryStep
              key={step.version}
              step={step}
              workDate={entry.workDate}
              dated={dated}
              switched={{in: Boolean(entry.continuesId), out: Boolean(next)}}
              isLast={step === steps.at(-1)}
            />
          ))}
        </View>
      ) : null}
      {audit || error ? null : <LoadingState />}
      {error?.code === 'offline' ? (
        <Text variant="note" color="secondary">
          {t('timesheets.history.offline')}
        </Text>
      ) : (
        <ErrorNotice error={error} onRetry={refetch} />
      )}
    </Section>
  );
}
