import {weekOf} from '@punchwell/rules/payRules';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import useConfirmation from '@hooks/useConfirmation';
import useFormats from '@hooks/useFormats';
import {usePreviewRulesMutation} from '@redux/endpoints/payRules';
import {selectOrg} from '@redux/selectors';
import {ruleChanges} from '../ruleWording';
import PreviewSheet from './PreviewSheet';
import {rulesSince, rulesToBackdate} from './timing';

/** Asks a manager before rules change hours that are already recorded. The form draws `sheet`. */
export default function usePreview() {
  const {t} = useTranslation();
  const f = useFormats();
  const org = useSelector(selectOrg);
  const [previewRules] = usePreviewRulesMutation();
  const [question, ask] = useConfirmation();

  const effectOf = change => previewRules(change).unwrap();

  /** The backdated change that a form with `StartFields` asks for, or null if they think better of it. */
  async function backdate(owner, names, edited, values) {
    const rules = rulesToBackdate(org, owner, names, edited, values);
    const {fromWeek, reason} = values;
    const userId = owner.id === org.id ? undefined : owner.id;
    const change = {userId, ...rules, fromWeek, reason};
    const effect = await effectOf(change);
    if (Object.keys(rules).length === 0) throw t('payRules.start.nothingBack');
    const isAgreed = await ask({
      ...effect,
      from: weekOf(org, fromWeek).from,
      changes: ruleChanges(t, f, rulesSince(org, owner, fromWeek), rules),
    });
    return isAgreed ? change : null;
  }

  const sheet = question && <PreviewSheet {...question} />;
  return {effectOf, ask, backdate, sheet};
}
