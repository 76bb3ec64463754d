export { OnSiteScreen as default } from "@/components/onSite/OnSiteScreen";
