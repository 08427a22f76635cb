import {View} from 'react-native';
import Button from '@components/buttons/Button';
import ButtonRow from '@components/buttons/ButtonRow';
import Card from '@components/cards/Card';
import IconDisc from '@components/icons/IconDisc';
import Row from '@components/layout/Row';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import useAnnouncement from '@hooks/useAnnouncement';
import useTheme from '@hooks/useTheme';

/** Something that the person should settle now: its likeliest answer as `main`, and `others` as links. A `large` one is read from arm's length. */
export default function ChoiceCard({
  icon,
  tone,
  title,
  text,
  main,
  others,
  large,
}) {
  const {tones} = useTheme();
  const styles = useStyles();
  useAnnouncement(`${title}. ${text}`);

  return (
    <Card style={[styles.card, {borderColor: tones[tone]}]}>
      <Row gap="md" role="alert" style={styles.message}>
        <IconDisc icon={icon} tone={tone} size={28} />
        <View style={styles.texts}>
          <Text variant={large ? 'title' : 'strong'}>{title}</Text>
          <Text variant={large ? 'body' : 'caption'} color="secondary">
            {text}
          </Text>
        </View>
      </Row>
      <Button {...main} />
      <ButtonRow>
        {others.filter(Boolean).map(button => (
          <Button key={button.label} kind="link" {...button} />
        ))}
      </ButtonRow>
    </Card>
  );
}

const useStyles = makeStyles(({space}) => ({
  card: {gap: 0, padding: space.md, paddingBottom: 0, borderWidth: 1.5},
  message: {alignItems: 'flex-start', marginBottom: space.sm},
  texts: {flex: 1},
}));
