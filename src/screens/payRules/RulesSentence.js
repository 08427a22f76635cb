import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Notice from '@components/feedback/Notice';
import Text from '@components/text/Text';
import useFormats from '@hooks/useFormats';
import {selectOrg} from '@redux/selectors';
import {ruleSentences} from './ruleWording';

/** The organisation's rules in plain words, with `rules` in place of its own. */
export default function RulesSentence({rules, children, style}) {
  const {t} = useTranslation();
  const f = useFormats();
  const org = useSelector(selectOrg);
  return (
    <Notice tone="violet" icon="scale-balance" style={style}>
      <View style={styles.lines}>
        {ruleSentences(t, f, org, rules).map(sentence => (
          <Text key={sentence} variant="note">
            {sentence}
          </Text>
        ))}
        {children}
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({lines: {gap: 6}});
