import { CAMERA_MODES, useCamera, type CameraMode } from "../devices/camera";

function chooseMode(mode: CameraMode) {
  useCamera.setState({ mode });
  // As if the attendant had come back from the phone's settings.
  document.dispatchEvent(new Event("visibilitychange"));
}

export function CameraControls({ onScan }: { onScan(text: string): void }) {
  const mode = useCamera((camera) => camera.mode);
  return (
    <section>
      <h2>Camera</h2>
      <div className="buttons">
        <select
          aria-label="Camera source"
          value={mode}
          onChange={({ target }) => chooseMode(target.value as CameraMode)}
        >
          {Object.entries(CAMERA_MODES).map(([value, label]) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </select>
        <button onClick={() => onScan("PKT1|ZZ-250101-0001|1735689600")}>Foreign QR</button>
        <button onClick={() => onScan("00020101021153033605802ID")}>Payment QR</button>
      </div>
    </section>
  );
}
