import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Notice from '@components/feedback/Notice';
import IconDisc from '@components/icons/IconDisc';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import OptionRow from '@components/sheets/OptionRow';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import {selectOffline} from '@redux/selectors';
import {SCOPE_ICONS} from './looks';
import useMailContext from './useMailContext';

const POINTS = {
  goes: {icon: 'trash-can-outline', tone: 'coral'},
  stays: {icon: 'check', tone: 'green'},
  follows: {icon: 'arrow-right', tone: 'blue'},
};

/**
 * Says what an erasure takes, leaves and leads to. `wording` names its texts under
 * `privacy.erasures`. A whole account also needs a tick, so that a double tap can't delete it.
 */
export default function ErasureSheet({
  scope,
  wording = scope,
  values,
  children,
  ...sheet
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const offline = useSelector(selectOffline);
  const [understood, setUnderstood] = useState(false);
  const context = useMailContext();
  const needsTick = scope === 'account';
  const say = key =>
    t(`privacy.erasures.${wording}.${key}`, {context, ...values});

  const condition = offline ? (
    <Notice
      role="alert"
      tone="yellow"
      icon="cloud-off-outline"
      text={t('privacy.offline')}
    />
  ) : (
    needsTick && (
      <OptionRow
        role="checkbox"
        label={t('privacy.understood')}
        checked={understood}
        onPress={() => setUnderstood(!understood)}
        style={styles.tick}
      />
    )
  );

  return (
    <ConfirmSheet
      visible
      danger
      icon={SCOPE_ICONS[scope]}
      title={say('title')}
      text={needsTick ? undefined : t('privacy.final')}
      confirmLabel={say('confirm')}
      condition={condition}
      disabled={offline || (needsTick && !understood)}
      {...sheet}>
      {children}
      {Object.entries(POINTS).map(([point, look]) => (
        <View key={point} style={styles.point}>
          <IconDisc {...look} size={28} />
          <View style={styles.texts}>
            <Text variant="strong">{t(`privacy.${point}`)}</Text>
            <View style={styles.paragraphs}>
              {say(point)
                .split('\n')
                .map(paragraph => (
                  <Text key={paragraph} variant="note" color="secondary">
                    {paragraph}
                  </Text>
                ))}
            </View>
          </View>
        </View>
      ))}
    </ConfirmSheet>
  );
}

const useStyles = makeStyles(({colors, space, radius}) => ({
  point: {flexDirection: 'row', gap: space.md},
  texts: {flex: 1, paddingTop: 3},
  paragraphs: {gap: 6},
  tick: {
    minHeight: space.touch,
    marginHorizontal: 0,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
}));
