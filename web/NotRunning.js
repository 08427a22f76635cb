import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import EmptyState from '@components/feedback/EmptyState';
import makeStyles from '@hooks/makeStyles';
import {appState} from './device/circumstances';
import {page} from './device/page';
import {insistOnTurn, isTurnHeld} from './tabs';

function Message(props) {
  const styles = useStyles();
  return (
    <View role="main" style={styles.page}>
      <EmptyState {...props} />
    </View>
  );
}

/** For a tab whose turn it isn't. It takes over when it is looked at again, unless that would lose work. */
export function OpenElsewhere() {
  const {t} = useTranslation();
  const [isHeld, setIsHeld] = useState(false);

  useEffect(() => {
    let wasHidden = false;
    return appState.subscribe(async isShown => {
      const isBack = isShown && wasHidden;
      wasHidden = !isShown;
      const held = await isTurnHeld();
      if (isBack && !held) page.restart();
      else setIsHeld(held);
    });
  }, []);

  async function takeOver() {
    // The other tab may have been typed in since this one last looked.
    if (!isHeld && (await isTurnHeld())) setIsHeld(true);
    else insistOnTurn();
  }

  const state = isHeld ? 'unsaved' : 'open';
  return (
    <Message
      title={t('web.elsewhere.title')}
      text={t(`web.elsewhere.${state}.text`)}
      action={{label: t(`web.elsewhere.${state}.action`), onPress: takeOver}}
    />
  );
}

/** For a browser that is too old, or that lets the site store nothing. */
export function CannotStart() {
  const {t} = useTranslation();
  return (
    <Message
      title={t('web.cannotStart.title')}
      text={t('web.cannotStart.text')}
      action={{label: t('common.tryAgain'), onPress: page.restart}}
    />
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  page: {flex: 1, padding: space.gutter, backgroundColor: colors.page},
}));
