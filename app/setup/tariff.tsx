export { DraftTariffScreen as default } from "@/components/setup/DraftTariffScreen";
