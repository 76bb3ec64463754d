export { ExitScreen as default } from "@/components/exit/ExitScreen";
