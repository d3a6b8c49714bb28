export { CoordinatesEditor as default } from "@/components/locations/CoordinatesEditor";
