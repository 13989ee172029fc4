import Icon from './Icon';
import MenuRow from './MenuRow';

/** A `MenuRow` that is one choice of a radio group. */
const RadioRow = ({ isChecked, ...props }) => (
  <MenuRow
    role="radio"
    aria-checked={isChecked}
    accessory={
      isChecked ? <Icon name="radiobox-marked" color="primary" /> : <Icon name="radiobox-blank" />
    }
    {...props}
  />
);

export default RadioRow;
