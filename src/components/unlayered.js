import { Platform } from 'react-native';

/**
 * In a browser every View and Text is a layer, and each tap and frame goes through all layers.
 * This style opts out. It is not for a parent of anything absolutely positioned.
 */
export default Platform.select({ web: { position: 'static', zIndex: 'auto' } });
