export { SiteStep as default } from "@/components/setup/SiteStep";
