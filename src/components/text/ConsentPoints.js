import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Icon from '@components/icons/Icon';
import makeStyles from '@hooks/makeStyles';
import {selectOrg} from '@redux/selectors';
import Text from './Text';

// People agree to a version of these texts: a change of meaning needs a new CONSENT_VERSION.
const POINTS = {
  kept: 'face-recognition',
  seen: 'shield-lock-outline',
  compared: 'account-multiple-outline',
  erased: 'delete-clock-outline',
  choice: 'hand-back-left-outline',
};

export default function ConsentPoints() {
  const {t} = useTranslation();
  const styles = useStyles();
  const org = useSelector(selectOrg);
  return Object.entries(POINTS).map(([point, icon]) => (
    <View key={point} style={styles.point}>
      <Icon name={icon} size={22} color="brandText" />
      <View style={styles.texts}>
        <Text variant="strong">{t(`clock.consent.${point}.title`)}</Text>
        <Text variant="note" color="secondary">
          {t(`clock.consent.${point}.text`, {org: org?.name})}
        </Text>
      </View>
    </View>
  ));
}

const useStyles = makeStyles(({space}) => ({
  point: {flexDirection: 'row', gap: space.md},
  texts: {flex: 1},
}));
