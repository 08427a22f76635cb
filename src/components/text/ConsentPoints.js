import {CONSENT_VERSION} from '@punchwell/rules/faceCheck';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Icon from '@components/icons/Icon';
import makeStyles from '@hooks/makeStyles';
import {selectOrg} from '@redux/selectors';
import Text from './Text';

// People agree to a version of these texts: a change of meaning needs a new one.
const POINTS = {
  choice: 'hand-back-left-outline',
  kept: 'face-recognition',
  seen: 'shield-lock-outline',
  compared: 'account-multiple-outline',
  erased: 'delete-clock-outline',
};

export default function ConsentPoints({version = CONSENT_VERSION}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const org = useSelector(selectOrg);
  return Object.entries(POINTS).map(([point, icon]) => (
    <View key={point} style={styles.point}>
      <Icon name={icon} size={22} color="brandText" />
      <Text variant="note" style={styles.text}>
        {t(`face.consent.v${version}.${point}`, {org: org?.name})}
      </Text>
    </View>
  ));
}

const useStyles = makeStyles(({space}) => ({
  point: {flexDirection: 'row', gap: space.md},
  text: {flex: 1},
}));
