import {Component} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import makeStyles from '@hooks/makeStyles';
import ErrorState from './ErrorState';

function Crashed({onRestart}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <ErrorState
        title={t('common.crash.title')}
        text={t('common.crash.text')}
        onRetry={onRestart}
      />
    </View>
  );
}

/** After a crash, offers to start the app again from what is stored. */
export default class ErrorBoundary extends Component {
  state = {crashed: false};

  static getDerivedStateFromError() {
    return {crashed: true};
  }

  render() {
    return this.state.crashed ? (
      <Crashed onRestart={() => this.setState({crashed: false})} />
    ) : (
      this.props.children
    );
  }
}

const useStyles = makeStyles(({colors, space}) => ({
  page: {flex: 1, padding: space.gutter, backgroundColor: colors.page},
}));
