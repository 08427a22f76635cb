import ListRow from '@components/cards/ListRow';
import Icon from '@components/icons/Icon';

const MARKS = {
  radio: ['radiobox-blank', 'radiobox-marked'],
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
};

/** A row that is a radio button or a checkbox. */
export default function OptionRow({role = 'radio', checked, ...props}) {
  return (
    <ListRow
      role={role}
      aria-checked={checked}
      chevron={false}
      right={
        <Icon
          name={MARKS[role][checked ? 1 : 0]}
          color={checked ? 'brandText' : 'border'}
        />
      }
      {...props}
    />
  );
}
