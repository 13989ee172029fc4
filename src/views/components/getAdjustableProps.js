const STEP_BY_ACTION = { increment: 1, decrement: -1 };
const ACTIONS = Object.keys(STEP_BY_ACTION).map(name => ({ name }));

/** The props that let a screen reader adjust a `View`. `onAdjust` receives 1 or -1. */
export const getAdjustableProps = ({ label, value, maxValue, valueText, onAdjust }) => ({
  accessible: true,
  accessibilityRole: 'adjustable',
  'aria-label': label,
  'aria-valuemin': 0,
  'aria-valuemax': maxValue,
  'aria-valuenow': value,
  'aria-valuetext': valueText,
  accessibilityActions: ACTIONS,
  onAccessibilityAction: ({ nativeEvent }) => onAdjust(STEP_BY_ACTION[nativeEvent.actionName]),
});
