import {auditSteps} from '@punchwell/rules/audit';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import ErrorNotice from '@components/feedback/ErrorNotice';
import LoadingState from '@components/feedback/LoadingState';
import Text from '@components/text/Text';
import HistoryStep from './HistoryStep';
import Section from './Section';

export default function HistoryCard({entry, story}) {
  const {t} = useTranslation();
  const {data, refetch} = story;
  const audit = data?.audit ?? entry.audit;
  const error = entry.audit ? null : story.error;
  const steps = auditSteps(audit ?? []);

  return (
    <Section title={t('timesheets.history.title')}>
      {audit ? (
        <View>
          {steps.map(step => (
            <HistoryStep
              key={step.version}
              step={step}
              workDate={entry.workDate}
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
