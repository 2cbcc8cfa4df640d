import type { ScreenDefinition } from "@/app/navigation/screen-definition";
import { AccountScreen } from "./account-screen";
import { ArticleScreen } from "./article-screen";
import { ChangePhoneScreen } from "./change-phone-screen";
import { DataExportScreen } from "./data-export-screen";
import { DeleteAccountScreen } from "./delete-account-screen";
import { NotificationsScreen } from "./notifications-screen";
import { PersonalDataScreen } from "./personal-data-screen";

export const accountScreens: ScreenDefinition[] = [
  {
    name: "Account",
    component: AccountScreen,
    tab: { labelKey: "account.title", icon: "account" },
  },
  { name: "PersonalData", component: PersonalDataScreen },
  { name: "ChangePhone", component: ChangePhoneScreen },
  { name: "Notifications", component: NotificationsScreen },
  { name: "DataExport", component: DataExportScreen },
  { name: "DeleteAccount", component: DeleteAccountScreen },
  { name: "Article", component: ArticleScreen },
];
