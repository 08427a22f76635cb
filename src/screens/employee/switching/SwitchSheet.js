import {SWITCH} from '@punchwell/rules/punches';
import {Fragment, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import ErrorNotice from '@components/feedback/ErrorNotice';
import Divider from '@components/layout/Divider';
import OptionRow from '@components/sheets/OptionRow';
import Sheet from '@components/sheets/Sheet';
import SheetActions from '@components/sheets/SheetActions';
import useAction from '@hooks/useAction';
import {useServices} from '@providers/RuntimeProvider';
import useOutcomeToast from '../clockIn/useOutcomeToast';
import SiteFound from './SiteFound';
import useSiteCheck from './useSiteCheck';

/** With one site and one other job, there is only one Switch that they can mean. */
function firstChoice({jobs, isOtherSite}, entry) {
  const others = jobs.filter(({id}) => id !== entry.jobId);
  return others.length === 1 && !isOtherSite ? others[0].id : entry.jobId;
}

function topicOf({jobs, isOtherSite}) {
  if (jobs.length === 0) return 'site';
  return isOtherSite ? 'either' : 'job';
}

/** Moves the running `entry` to another job, to the site that the phone is at, or both. */
export default function SwitchSheet({entry, choices, onClose}) {
  const {t} = useTranslation();
  const {punches} = useServices();
  const showOutcome = useOutcomeToast();
  const {check, error, retry} = useSiteCheck();
  const [jobId, setJobId] = useState(() => firstChoice(choices, entry));
  const changes =
    check && (jobId !== entry.jobId || check.site.id !== entry.siteId);

  const action = useAction(async () => {
    const outcome = await punches.switchTo(check, jobId);
    onClose();
    showOutcome(SWITCH, outcome);
  });

  return (
    <Sheet
      visible
      onClose={onClose}
      locked={action.busy}
      title={t(`jobs.switch.titles.${topicOf(choices)}`)}
      footer={
        <SheetActions
          error={action.error}
          busy={action.busy}
          disabled={!changes}
          confirmLabel={t('jobs.switch.confirm')}
          onCancel={onClose}
          onConfirm={action.run}
        />
      }>
      {error ? (
        <ErrorNotice error={error} onRetry={retry} />
      ) : (
        <SiteFound
          site={check?.site}
          entry={entry}
          isOtherSite={choices.isOtherSite}
        />
      )}
      {choices.jobs.length > 0 ? (
        <View role="radiogroup" aria-label={t('jobs.job')}>
          {choices.jobs.map(({id, name}, index) => (
            <Fragment key={id}>
              {index > 0 ? <Divider /> : null}
              <OptionRow
                label={name}
                detail={id === entry.jobId ? t('jobs.switch.present') : null}
                checked={id === jobId}
                onPress={() => setJobId(id)}
              />
            </Fragment>
          ))}
        </View>
      ) : null}
    </Sheet>
  );
}
