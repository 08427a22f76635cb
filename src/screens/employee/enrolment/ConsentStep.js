import {mustTurn} from '@punchwell/rules/faceCheck';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import TurnLesson from '@components/camera/TurnLesson';
import Verdict from '@components/feedback/Verdict';
import Row from '@components/layout/Row';
import Screen from '@components/layout/Screen';
import SheetActions from '@components/sheets/SheetActions';
import Text from '@components/text/Text';
import useAction from '@hooks/useAction';
import {useDevice, useServices} from '@providers/RuntimeProvider';
import {selectAtKiosk, selectMe, selectOrg} from '@redux/selectors';
import {toast} from '@utils/toast';
import ConsentText from './ConsentText';
import PhotoRing from './PhotoRing';

const selectMustTurn = state =>
  mustTurn(selectOrg(state) ?? {}, selectMe(state) ?? {});

/** Sends `photo` on request, and deletes it when the step is left, however that happens. */
function useEnrol(photo, onRetake) {
  const {photos} = useDevice();
  const {punches} = useServices();
  const upload = useRef(null);
  const [enrolled, setEnrolled] = useState(false);

  useEffect(
    () => () =>
      void Promise.allSettled([upload.current]).then(() =>
        photos.remove(photo),
      ),
    [photo, photos],
  );

  const action = useAction(async () => {
    try {
      upload.current = punches.enrol(photo);
      await upload.current;
      setEnrolled(true);
    } catch (error) {
      if (!error.code?.startsWith('photo_')) throw error;
      onRetake(error);
    }
  });
  return {...action, enrolled};
}

export default function ConsentStep({title, photo, onRetake, onClose}) {
  const {t} = useTranslation();
  const {run, busy, error, enrolled} = useEnrol(photo, onRetake);
  const turns = useSelector(selectMustTurn);
  const where = {context: useSelector(selectAtKiosk) ? 'kiosk' : undefined};

  function decline() {
    toast.info(t('clock.consent.declined', where));
    onClose();
  }

  const choice = (
    <SheetActions
      error={error}
      busy={busy}
      cancelLabel={t('clock.consent.decline')}
      confirmLabel={t('clock.consent.agree')}
      onCancel={decline}
      onConfirm={run}
    />
  );
  const done = <Button label={t('common.continue')} onPress={onClose} />;

  return (
    <Screen
      plain
      title={title}
      offlineText={enrolled ? null : t('common.form.offline')}
      contentStyle={enrolled && styles.centred}
      footer={enrolled ? done : choice}>
      <Row gap="lg" style={styles.centred}>
        <PhotoRing
          photo={photo}
          verified={enrolled}
          large={enrolled && !turns}
        />
        {enrolled ? null : (
          <View style={styles.caption}>
            <Text variant="note" color="secondary">
              {t('clock.consent.staysHere', where)}
            </Text>
            <Button
              kind="link"
              icon="camera-retake-outline"
              label={t('clock.enrol.retake')}
              disabled={busy}
              onPress={onRetake}
              style={styles.retake}
            />
          </View>
        )}
      </Row>
      {enrolled ? (
        <Verdict
          title={t('clock.enrol.doneTitle')}
          text={
            turns
              ? t('face.lesson.intro', where)
              : t('clock.enrol.doneText', where)
          }
          style={styles.verdict}
        />
      ) : (
        <ConsentText />
      )}
      {enrolled && turns ? <TurnLesson /> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  centred: {justifyContent: 'center'},
  verdict: {flexGrow: 0},
  caption: {flex: 1},
  retake: {alignSelf: 'flex-start', marginLeft: -8, marginBottom: -12},
});
