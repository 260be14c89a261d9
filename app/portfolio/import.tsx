export { ImportScreen as default } from "@/components/portfolio/import/ImportScreen";
