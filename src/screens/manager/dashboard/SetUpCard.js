import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Button from '@components/buttons/Button';
import Card from '@components/cards/Card';
import ListRow from '@components/cards/ListRow';
import Row from '@components/layout/Row';
import Text from '@components/text/Text';
import {ROUTES} from '@constants/routes';
import makeStyles from '@hooks/makeStyles';

// A step leads to its `route` until it is done, and then to what it made.
const STEPS = [
  {
    name: 'rules',
    icon: 'scale-balance',
    route: ROUTES.CONFIRM_RULES,
    made: [ROUTES.ORGANISATION_SETTINGS],
  },
  {
    name: 'site',
    icon: 'map-marker-outline',
    route: ROUTES.SITE_FORM,
    made: [ROUTES.TEAM, {view: 'sites'}],
  },
  {
    name: 'person',
    icon: 'account-plus-outline',
    route: ROUTES.PERSON_FORM,
    made: [ROUTES.TEAM, {view: 'people'}],
  },
];

/** Walks a new organisation to its first clock-in. `done` says which steps are behind it. */
export default function SetUpCard({done}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const count = STEPS.filter(({name}) => done[name]).length;
  const next = STEPS.find(({name}) => !done[name]);

  return (
    <Card
      title={t('team.setUp.title')}
      detail={t('team.setUp.progress', {done: count, steps: STEPS.length})}>
      <Row gap="xs">
        {STEPS.map(({name}, place) => (
          <View key={name} style={[styles.bar, place < count && styles.full]} />
        ))}
      </Row>
      <Text color="secondary">{t('team.setUp.text')}</Text>
      <View>
        {STEPS.map(({name, icon, route, made}) =>
          done[name] ? (
            <ListRow
              key={name}
              icon="check"
              tone="green"
              label={t(`team.setUp.${name}.title`)}
              detail={t('common.done')}
              onPress={() => navigation.navigate(...made)}
            />
          ) : (
            <ListRow
              key={name}
              icon={icon}
              tone="blue"
              label={t(`team.setUp.${name}.action`)}
              detail={name === next.name && t(`team.setUp.${name}.text`)}
              onPress={() => navigation.navigate(route)}
            />
          ),
        )}
      </View>
      <Button
        label={t(count > 0 ? 'common.continue' : 'team.setUp.start')}
        onPress={() => navigation.navigate(next.route)}
      />
    </Card>
  );
}

const useStyles = makeStyles(({colors, radius}) => ({
  bar: {
    flex: 1,
    height: 6,
    borderRadius: radius.round,
    backgroundColor: colors.divider,
  },
  full: {backgroundColor: colors.brandText},
}));
