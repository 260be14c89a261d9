export { ManageHoldingsScreen as default } from "@/components/portfolio/ManageHoldingsScreen";
