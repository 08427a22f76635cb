import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import Logo from '@components/icons/Logo';
import Row from '@components/layout/Row';
import Text from '@components/text/Text';
import {PINNED_GROWTH} from '@constants/type';
import makeStyles from '@hooks/makeStyles';
import useFormats from '@hooks/useFormats';
import useNow from '@hooks/useNow';
import {selectKiosk} from '@redux/kioskSelectors';
import {joinFacts} from '@utils/wording';

function Time() {
  const f = useFormats();
  const styles = useStyles();
  const now = useNow();
  return (
    <View style={styles.time}>
      <Text variant="display">{f.time(now)}</Text>
      <Text
        variant="note"
        color="secondary"
        maxFontSizeMultiplier={PINNED_GROWTH}>
        {f.longDay(now)}
      </Text>
    </View>
  );
}

/** What to do here, where here is, and the time. Its children are the list's controls. */
export default function DoorHeader({mode, compact, children}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const {org, site} = useSelector(selectKiosk);
  return (
    <View style={[styles.header, {paddingTop: top + 16}]}>
      <Row gap="lg">
        {compact ? null : <Logo size={56} />}
        <View style={styles.titles}>
          <Text variant={compact ? 'title' : 'figure'} role="heading">
            {t(`kiosk.list.titles.${mode}`)}
          </Text>
          <Text
            color="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={PINNED_GROWTH}>
            {joinFacts(site.name, org.name)}
          </Text>
        </View>
        {compact ? null : <Time />}
      </Row>
      <Row wrap gap="md">
        {children}
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  header: {
    gap: space.md,
    paddingHorizontal: space.xl,
    paddingBottom: space.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
  titles: {flex: 1},
  time: {alignItems: 'flex-end'},
}));
