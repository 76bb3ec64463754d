import type { Wording } from "@/i18n/wording";
import { createProvided } from "./provided";

export const [WordingContext, useWording] = createProvided<Wording>("Wording");
