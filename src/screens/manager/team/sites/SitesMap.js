import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import Card from '@components/cards/Card';
import PlaceMap from '@components/map/PlaceMap';
import {ROUTES} from '@constants/routes';
import makeStyles from '@hooks/makeStyles';
import {selectOpenSites} from '@redux/teamSelectors';

export default function SitesMap({fills}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const sites = useSelector(selectOpenSites);
  return sites.length === 0 ? null : (
    <Card style={[styles.card, fills && styles.fill]}>
      <PlaceMap
        sites={sites}
        style={fills && styles.fill}
        onSitePress={siteId => navigation.navigate(ROUTES.SITE_FORM, {siteId})}
      />
    </Card>
  );
}

const useStyles = makeStyles(({space}) => ({
  card: {padding: space.sm},
  fill: {flexGrow: 1},
}));
