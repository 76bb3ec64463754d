import {
  Camera as ExpoCamera,
  CameraView,
  type BarcodeSettings,
  type PermissionResponse,
} from "expo-camera";
import { StyleSheet } from "react-native";
import type { Camera, ScannerProps } from "@/hooks/devices";
import type { Permission } from "@/services/permission";

const QR_ONLY: BarcodeSettings = { barcodeTypes: ["qr"] };

function toPermission({ granted, canAskAgain }: PermissionResponse): Permission {
  if (granted) return "granted";
  return canAskAgain ? "askable" : "blocked";
}

function Scanner({ torch, onScan, onFailure }: ScannerProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={QR_ONLY}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onFailure}
    />
  );
}

export const camera: Camera = {
  Scanner,
  checkPermission: async () => toPermission(await ExpoCamera.getCameraPermissionsAsync()),
  requestPermission: async () => toPermission(await ExpoCamera.requestCameraPermissionsAsync()),
};
