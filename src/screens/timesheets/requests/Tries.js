import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import useFormatsOn from '@hooks/useFormatsOn';
import {selectSites} from '@redux/selectors';
import {joinFacts} from '@utils/wording';

/** Each refused clock-in that led to a request, with its time and what stopped it. */
export default function Tries({request: {tries, workDate}}) {
  const {t, i18n} = useTranslation();
  const f = useFormatsOn(workDate);
  const styles = useStyles();
  const sites = useSelector(selectSites);

  function describe({refusal = 'unfinished', siteId, distanceM}) {
    const site = sites[siteId]?.name;
    if (refusal === 'outside_site' && site && distanceM) {
      return t('ask.tries.away', {site, distance: f.distance(distanceM)});
    }
    // The code is the phone's own word, and may be any text.
    const {reasons} = i18n.getResourceBundle('en', 'translation').ask.tries;
    const known = Object.keys(reasons).includes(refusal) ? refusal : 'other';
    return joinFacts(
      t(`ask.tries.reasons.${known}`),
      site && refusal !== 'outside_site' && t('ask.tries.at', {site}),
    );
  }

  return (
    <View style={styles.list}>
      <Text variant="caption" color="secondary">
        {t('ask.tries.title')}
      </Text>
      {tries.map(each => (
        <View accessible key={each.at} style={styles.row}>
          <Text variant="label" style={styles.time}>
            {f.time(each.at)}
          </Text>
          <Text variant="note" style={styles.reason}>
            {describe(each)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({space}) => ({
  list: {gap: space.xs},
  row: {flexDirection: 'row', alignItems: 'baseline', gap: space.sm},
  time: {minWidth: 68},
  reason: {flex: 1},
}));
