import { Platform } from 'react-native';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

/** Prompts only if the system still allows it. Android's `check` cannot tell, so it is not used. */
export async function requestCameraPermission(): Promise<boolean> {
  return (
    (await request(Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA)) ===
    RESULTS.GRANTED
  );
}
