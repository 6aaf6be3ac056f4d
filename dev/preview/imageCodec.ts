// expo-image-manipulator runs unchanged in a browser.
export { createDeviceImageCodec as createPreviewImageCodec } from '../../src/device/imageCodec';
