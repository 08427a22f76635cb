import {addDays} from '@punchwell/rules/calendar';
import {useFormikContext} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Notice from '@components/feedback/Notice';
import SwitchField from '@components/inputs/SwitchField';
import useFormats from '@hooks/useFormats';
import BackdateHourlySheet from './BackdateHourlySheet';

/** Whether someone earns overtime and, if that has changed, since when. */
export default function HourlyField({user}) {
  const {t} = useTranslation();
  const f = useFormats();
  const {hourly} = useFormikContext().values;
  const [backdating, setBackdating] = useState(false);
  const isEdited = user && hourly !== user.hourly;
  const before = user?.pastRules
    .filter(past => past.hourly !== user.hourly)
    .pop();
  const hint = [
    t(hourly ? 'team.hourly.on' : 'team.hourly.off'),
    isEdited && t('team.hourly.edited'),
  ];

  return (
    <>
      <SwitchField
        name="hourly"
        label={t('team.hourly.label')}
        hint={hint.filter(Boolean).join(' ')}
      />
      {before && !isEdited ? (
        <Notice
          text={t('team.hourly.from', {date: f.date(addDays(before.until, 1))})}
          action={{
            label: t('team.hourly.backdate'),
            onPress: () => setBackdating(true),
          }}
          style={styles.notice}
        />
      ) : null}
      {backdating ? (
        <BackdateHourlySheet
          user={user}
          lastOldDate={before?.until}
          onClose={() => setBackdating(false)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({notice: {marginBottom: 12}});
