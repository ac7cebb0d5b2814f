module.exports = {
  dependencies: {
    // iOS detects barcodes itself, so only Android links this package and its ML Kit dependency.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
