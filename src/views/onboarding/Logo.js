import Icon from '../components/Icon';
import ProgressRing from '../components/ProgressRing';

/** The ring and lock of the app icon. The default size is that of the native launch screens. */
const Logo = ({ size = 144 }) => (
  <ProgressRing progress={0.75} size={size} strokeWidth={size / 15} color="onBrand">
    <Icon name="lock" size={Math.round(size * 0.52)} color="onBrand" />
  </ProgressRing>
);

export default Logo;
