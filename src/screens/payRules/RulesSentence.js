import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Notice from '@components/feedback/Notice';
import useFormats from '@hooks/useFormats';
import {selectOrg} from '@redux/selectors';
import {rulesSentence} from './ruleWording';

/** The organisation's rules in plain words, with `rules` in place of its own. */
export default function RulesSentence({rules, ...notice}) {
  const {t} = useTranslation();
  const f = useFormats();
  const org = useSelector(selectOrg);
  return (
    <Notice
      tone="violet"
      icon="scale-balance"
      text={rulesSentence(t, f, org, rules)}
      {...notice}
    />
  );
}
