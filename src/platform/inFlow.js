import { Platform } from 'react-native';

/**
 * A style for what overlaps nothing. In a browser every View and Text is otherwise a layer of its
 * own, which is sorted and painted apart.
 */
export default Platform.select({ web: { position: 'static', zIndex: 'auto' }, default: {} });
