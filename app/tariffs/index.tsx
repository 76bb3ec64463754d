export { TariffsScreen as default } from "@/components/settings/TariffsScreen";
