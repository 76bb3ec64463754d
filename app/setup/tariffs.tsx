export { TariffsStep as default } from "@/components/setup/TariffsStep";
