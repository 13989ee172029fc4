import MenuRow from './MenuRow';
import Sheet from './Sheet';
import { useShowError } from './ToastProvider';

/**
 * A sheet of `actions`, each the props of a `MenuRow`; falsy entries are skipped. Choosing one
 * closes the sheet first, and a rejection of its `onPress` is shown. `children` come above them.
 */
const ActionSheet = ({ actions, onClose, children, ...props }) => {
  const showError = useShowError();

  const runAction = onPress => {
    onClose();
    Promise.resolve(onPress()).catch(showError);
  };

  return (
    <Sheet onClose={onClose} {...props}>
      {children}
      {actions.filter(Boolean).map(({ onPress, ...rowProps }) => (
        <MenuRow key={rowProps.label} onPress={() => runAction(onPress)} {...rowProps} />
      ))}
    </Sheet>
  );
};

export default ActionSheet;
