import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Notice from '@components/feedback/Notice';
import {useDevice} from '@providers/RuntimeProvider';
import {toast} from '@utils/toast';

/** Says when the phone's settings keep reminders from arriving, and leads to the fix. */
export default function ReminderNotice() {
  const {t} = useTranslation();
  const {reminders, permissions} = useDevice();
  const foreground = useSelector(state => state.connection.foreground);
  const inView = useIsFocused() && foreground;
  const [status, setStatus] = useState({});

  useEffect(() => {
    if (inView) {
      reminders.status().then(setStatus);
    }
  }, [inView, reminders]);

  const open = page => ({
    label: t('common.openSettings'),
    onPress: () => permissions.openSettings(page).catch(toast.error),
  });

  if (status.notifications === 'unasked') {
    return (
      <Notice
        icon="bell-ring-outline"
        text={t('settings.reminder.unasked')}
        action={{
          label: t('settings.reminder.allow'),
          onPress: () => reminders.request().then(setStatus, toast.error),
        }}
      />
    );
  }
  if (status.notifications === 'denied') {
    return (
      <Notice
        tone="yellow"
        icon="bell-off-outline"
        text={t('settings.reminder.denied')}
        action={open('notifications')}
      />
    );
  }
  return status.exactAlarms === false ? (
    <Notice
      tone="yellow"
      icon="alarm-off"
      text={t('settings.reminder.inexact')}
      action={open('alarms')}
    />
  ) : null;
}
