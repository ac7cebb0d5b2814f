import type { ReactElement } from 'react';
import { Button, StyleSheet, TextInput, View } from 'react-native';
import type { BarcodeScannerProps } from '../../../src/device/barcodeScanner';

/** Stands in for the camera: submitting the field scans its digits. */
export function TypedBarcodeScanner({
  isActive,
  style,
  onScan,
  onUnavailable,
}: BarcodeScannerProps): ReactElement {
  return (
    <View style={[styles.viewfinder, style]}>
      <TextInput
        aria-label="Simulated barcode"
        placeholder="Type a barcode and press Enter"
        editable={isActive}
        onSubmitEditing={(event) => onScan(event.nativeEvent.text)}
        style={styles.input}
      />
      <Button title="Simulate a camera failure" color="dimgray" onPress={onUnavailable} />
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: { justifyContent: 'center', gap: 8, padding: 24, backgroundColor: 'black' },
  input: { minHeight: 44, paddingHorizontal: 12, backgroundColor: 'white' },
});
