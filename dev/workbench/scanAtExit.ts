import { router } from "expo-router";
import { holdUpToCamera } from "../devices/camera";

const nextFrames = () => new Promise((resolve) => setTimeout(resolve, 50));

/** Does what the attendant would: opens Exit's camera if it is not up, and shows it the QR. */
export async function scanAtExit(text: string): Promise<void> {
  if (!document.querySelector("#root .virtual-camera, #root video")) {
    if (router.canDismiss()) router.dismissAll();
    // Leaving Exit clears a search that is covering the camera.
    else router.navigate("/");
    await nextFrames();
    router.navigate("/exit");
  }
  holdUpToCamera(text);
}
