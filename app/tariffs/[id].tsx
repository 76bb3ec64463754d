export { EditTariffScreen as default } from "@/components/settings/EditTariffScreen";
