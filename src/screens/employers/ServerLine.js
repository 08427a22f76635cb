import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Card from '@components/cards/Card';
import ListRow from '@components/cards/ListRow';
import {ROUTES} from '@constants/routes';
import makeStyles from '@hooks/makeStyles';
import {useEmployers} from '@providers/RuntimeProvider';
import {hostOf} from '@utils/serverAddress';

/** Says which server Sign In is for, unless it is the build's own. */
export default function ServerLine() {
  const {t} = useTranslation();
  const styles = useStyles();
  const {navigate} = useNavigation();
  const {showing, preset} = useEmployers();
  return showing.url === preset ? null : (
    <Card outlined style={styles.card}>
      <ListRow
        icon="lock-outline"
        label={hostOf(showing.url)}
        value={t('employers.change')}
        onPress={() => navigate(ROUTES.CONNECT)}
      />
    </Card>
  );
}

const useStyles = makeStyles(({radius}) => ({
  card: {paddingVertical: 0, borderRadius: radius.control},
}));
