import {DATA_KINDS, describeCounts} from '@punchwell/rules/privacy';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import ListRow from '@components/cards/ListRow';
import RowGroup from '@components/cards/RowGroup';
import Icon from '@components/icons/Icon';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import {selectKioskContext} from '@redux/selectors';

const LOOKS = {
  profile: {icon: 'account-outline', tone: 'blue'},
  reference: {icon: 'face-recognition', tone: 'violet'},
  selfies: {icon: 'camera-outline', tone: 'violet'},
  scores: {icon: 'gauge', tone: 'violet'},
  location: {icon: 'map-marker-outline', tone: 'green'},
  hours: {icon: 'clock-outline', tone: 'orange'},
  notes: {icon: 'note-text-outline', tone: 'yellow'},
  signIn: {icon: 'key-outline', tone: 'slate'},
};

const FACTS = {who: 'eye-outline', kept: 'timer-sand'};

/** Each kind of data, with how much of it there is once `counts` have loaded. */
export default function HeldData({counts}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const context = useSelector(selectKioskContext);
  return (
    <RowGroup title={t('privacy.held')}>
      {Object.keys(DATA_KINDS).map(kind => (
        <ListRow
          key={kind}
          {...LOOKS[kind]}
          accessible
          label={t(`privacy.kinds.${kind}.title`)}
          style={styles.row}>
          {counts ? (
            <Text variant="note">{describeCounts(t, kind, counts)}</Text>
          ) : null}
          <View style={styles.facts}>
            {Object.entries(FACTS).map(([fact, icon]) => (
              <View key={fact} style={styles.fact}>
                <View
                  role="img"
                  aria-label={t(`privacy.${fact}`)}
                  style={styles.icon}>
                  <Icon name={icon} size={14} color="secondary" />
                </View>
                <Text variant="caption" color="secondary" style={styles.text}>
                  {t(`privacy.kinds.${kind}.${fact}`, {context})}
                </Text>
              </View>
            ))}
          </View>
        </ListRow>
      ))}
    </RowGroup>
  );
}

const useStyles = makeStyles(({space}) => ({
  row: {alignItems: 'flex-start'},
  facts: {marginTop: 2},
  fact: {flexDirection: 'row', gap: space.xs},
  icon: {paddingTop: 2},
  text: {flex: 1},
}));
