export { NewTariffScreen as default } from "@/components/settings/NewTariffScreen";
