import { useEffect } from "react";
import { create } from "zustand";
import type { Camera, ScannerProps } from "@/hooks/devices";
import type { Permission } from "@/services/permission";
import { webcam } from "./webcam";

export const CAMERA_MODES = {
  virtual: "Virtual",
  webcam: "Webcam",
  unasked: "Not asked yet",
  refused: "Refused",
  broken: "Broken",
};
export type CameraMode = keyof typeof CAMERA_MODES;

const FRAME_MS = 200;
/** Longer than the app ignores the ticket that it has just handled. */
const HELD_MS = 5000;

/** `inView` is the QR that is being held up to the lens. */
export const useCamera = create<{ mode: CameraMode; inView: string | null }>(() => ({
  mode: "virtual",
  inView: null,
}));

// A browser that already allows its webcam gets the real camera view from the start.
const detected = webcam.checkPermission().then(
  (permission) => permission === "granted" && useCamera.setState({ mode: "webcam" }),
  () => undefined,
);

let lowering: ReturnType<typeof setTimeout> | undefined;
const lower = () => useCamera.setState({ inView: null });

export function holdUpToCamera(text: string): void {
  clearTimeout(lowering);
  useCamera.setState({ inView: text });
  lowering = setTimeout(lower, HELD_MS);
}

function Scanner(props: ScannerProps) {
  const { torch, onScan, onFailure } = props;
  const { mode, inView } = useCamera();
  useEffect(() => lower, []);
  useEffect(() => {
    if (mode === "broken") return onFailure();
    if (inView === null) return;
    onScan(inView);
    const frames = setInterval(() => onScan(inView), FRAME_MS);
    return () => clearInterval(frames);
  }, [mode, inView, onScan, onFailure]);

  if (mode === "webcam") return <webcam.Scanner {...props} />;
  return (
    <div className="virtual-camera" data-testid="virtual-camera" data-torch={torch}>
      {inView ? "A QR is in view…" : "Virtual camera: use the green button on a printed slip"}
    </div>
  );
}

const PERMISSIONS: Partial<Record<CameraMode, Permission>> = {
  unasked: "askable",
  refused: "blocked",
};

export const workbenchCamera: Camera = {
  Scanner,
  async checkPermission() {
    await detected;
    const { mode } = useCamera.getState();
    return mode === "webcam" ? webcam.checkPermission() : (PERMISSIONS[mode] ?? "granted");
  },
  async requestPermission() {
    if (useCamera.getState().mode === "webcam") return webcam.requestPermission();
    useCamera.setState({ mode: "virtual" });
    return "granted";
  },
};
