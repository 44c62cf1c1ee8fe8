import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useServices } from '../../../core/device/ServicesContext';
import { Button } from '../../../ui/components/Button';
import { EmptyState } from '../../../ui/components/EmptyState';
import { Row } from '../../../ui/components/Layout';
import { Notice } from '../../../ui/components/Notice';
import { Toolbar } from '../../../ui/components/Screen';
import { Text } from '../../../ui/components/Text';
import { createThemedStyles } from '../../../ui/theme';
import { GUTTER, radii } from '../../../ui/tokens';
import { useCameraAccess } from '../useCameraAccess';
import { useScanLookup } from '../useParcelLookup';
import { CodeField, type LookupProps } from './CodeField';

export function ParcelScanner({ onOpenParcel }: LookupProps): ReactElement {
  const styles = useStyles();
  const { ScannerView } = useServices().scanner;
  const { permission, isActive, openCameraSettings } = useCameraAccess();
  const { isPending, error, handleScan, resetScans } = useScanLookup(onOpenParcel);

  return (
    <>
      {permission === 'denied' ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.denial}>
          <EmptyState
            icon="camera-off-outline"
            title="Crosslace can’t use your camera"
            message="Allow access in Settings to scan labels, or type the code below."
          >
            <Button label="Open Settings" variant="secondary" onPress={openCameraSettings} />
          </EmptyState>
        </ScrollView>
      ) : (
        <View style={styles.camera}>
          {permission === 'granted' && <ScannerView isActive={isActive} onScan={handleScan} />}
          <View style={styles.overlay}>
            <View style={styles.viewfinder} />
            <View style={styles.hint}>
              <Text aria-live="polite" variant="captionStrong" colour="onHeader" align="center">
                {isPending ? 'Finding this parcel…' : 'Point at the label or packing slip'}
              </Text>
            </View>
          </View>
        </View>
      )}
      <Toolbar>
        {error && (
          <Notice tone="danger" icon="alert-circle-outline" message={error.message}>
            <Row style={styles.retry}>
              <Button label="Scan again" isCompact onPress={resetScans} />
            </Row>
          </Notice>
        )}
        <CodeField onOpenParcel={onOpenParcel} />
      </Toolbar>
    </>
  );
}

const useStyles = createThemedStyles(colours => ({
  denial: { flexGrow: 1 },
  retry: { marginTop: 4 },
  camera: {
    flex: 1,
    marginHorizontal: GUTTER,
    marginBottom: 12,
    overflow: 'hidden',
    borderRadius: radii.body,
    backgroundColor: colours.viewerBackground,
  },
  overlay: {
    position: 'absolute',
    inset: 0,
    gap: 20,
    padding: GUTTER,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  viewfinder: {
    width: 236,
    height: 236,
    flexShrink: 1,
    borderWidth: 3,
    borderRadius: radii.sheet,
    borderColor: colours.accent,
  },
  hint: {
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: radii.round,
    backgroundColor: colours.scrim,
  },
}));
