import { type NativeModule, requireOptionalNativeModule } from 'expo';

/** The native side is in modules/shutter-key. */
declare class ShutterKeyModule extends NativeModule<{ onPress(): void }> {}

export function subscribeToShutterKey(onPress: () => void): () => void {
  const shutterKeyModule = requireOptionalNativeModule<ShutterKeyModule>('ShutterKey');
  const subscription = shutterKeyModule?.addListener('onPress', () => onPress());
  return () => subscription?.remove();
}
