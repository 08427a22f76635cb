import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice, useServices} from '@providers/RuntimeProvider';
import {toast} from '@utils/toast';
import Notice from './Notice';

/** Says when the phone's settings, or being a browser, keep reminders from arriving, and leads to the fix. */
export default function ReminderNotice() {
  const {t} = useTranslation();
  const {appState, reminders, permissions} = useDevice();
  const {requestPermission} = useServices().reminders;
  const focused = useIsFocused();
  const [status, setStatus] = useState({});

  useEffect(
    () =>
      appState.subscribe(foreground => {
        if (focused && foreground) {
          reminders.status().then(setStatus);
        }
      }),
    [appState, focused, reminders],
  );

  const open = page => ({
    label: t('common.openSettings'),
    onPress: () => permissions.openSettings(page).catch(toast.error),
  });

  const allow = {
    label: t('settings.reminder.allow'),
    onPress: () => requestPermission().then(setStatus, toast.error),
  };

  if (status.onlyWhileOpen) {
    return (
      <Notice
        icon="bell-sleep-outline"
        text={t('web.onlyWhileOpen')}
        action={status.notifications === 'unasked' ? allow : undefined}
      />
    );
  }
  if (status.notifications === 'unasked') {
    return (
      <Notice
        icon="bell-ring-outline"
        text={t('settings.reminder.unasked')}
        action={allow}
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
