import { router } from "expo-router";
import { holdUpToCamera } from "../devices/camera";

const cameraIsUp = () => document.querySelector("#root .virtual-camera, #root video") !== null;
const nextFrames = () => new Promise((resolve) => setTimeout(resolve, 50));

/** Does what the attendant would: opens Exit's camera if it is not up, and shows it the QR. */
export async function scanAtExit(text: string): Promise<void> {
  if (!cameraIsUp()) {
    if (router.canDismiss()) router.dismissAll();
    await nextFrames();
    // Leaving Exit clears a search that is covering the camera.
    if (!cameraIsUp()) router.navigate("/");
    await nextFrames();
    router.navigate("/exit");
  }
  holdUpToCamera(text);
}
