import {useTranslation} from 'react-i18next';
import Button from '@components/buttons/Button';
import Verdict from '@components/feedback/Verdict';
import Screen from '@components/layout/Screen';
import {useDevice} from '@providers/RuntimeProvider';
import {errorText} from '@utils/errors';

/** Stands in for a screen whose camera isn't allowed. `instead` is the `{label, onPress}` of another way on. */
export default function CameraDenied({text, isRestricted, instead, ...screen}) {
  const {t} = useTranslation();
  const {permissions} = useDevice();
  const code = isRestricted ? 'camera_restricted' : 'camera_denied';
  return (
    <Screen
      plain
      offlineText={null}
      {...screen}
      footer={
        <>
          {permissions.openSettings ? (
            <Button
              label={t('common.openSettings')}
              onPress={permissions.openSettings}
            />
          ) : null}
          <Button kind="secondary" {...instead} />
        </>
      }>
      <Verdict
        icon="camera-off-outline"
        tone="coral"
        title={t(`clock.refused.${code}`)}
        text={isRestricted ? errorText({code}) : text}
      />
    </Screen>
  );
}
