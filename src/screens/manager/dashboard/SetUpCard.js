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

const STEPS = [
  {
    name: 'site',
    icon: 'map-marker-outline',
    route: ROUTES.SITE_FORM,
    view: 'sites',
  },
  {
    name: 'person',
    icon: 'account-plus-outline',
    route: ROUTES.PERSON_FORM,
    view: 'people',
  },
  {name: 'rules', icon: 'scale-balance', route: ROUTES.ORGANISATION_SETTINGS},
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
        {STEPS.map(({name, icon, route, view}) => (
          <ListRow
            key={name}
            icon={done[name] ? 'check' : icon}
            tone={done[name] ? 'green' : 'blue'}
            label={t(`team.setUp.${name}.title`)}
            detail={
              done[name] ? t('common.done') : t(`team.setUp.${name}.text`)
            }
            onPress={() =>
              done[name] && view
                ? navigation.navigate(ROUTES.TEAM, {view})
                : navigation.navigate(route)
            }
          />
        ))}
      </View>
      <Button
        label={t(`team.setUp.${next.name}.action`)}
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
