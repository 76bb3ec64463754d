import { BarcodeDetector, prepareZXingModule } from "barcode-detector/ponyfill";
import decoderUrl from "zxing-wasm/reader/zxing_reader.wasm";

// Without a BarcodeDetector, expo-camera would download its decoder.
prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });
Object.assign(globalThis, { BarcodeDetector });

export { camera as webcam } from "@/device/camera";
