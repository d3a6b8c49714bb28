export { LocationPicker as default } from "@/components/locations/LocationPicker";
