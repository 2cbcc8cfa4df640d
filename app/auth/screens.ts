import { ArticleScreen } from "@/app/account/article-screen";
import { DeleteAccountScreen } from "@/app/account/delete-account-screen";
import type { ScreenDefinition } from "@/app/navigation/screen-definition";
import { ChooseRoleScreen } from "./choose-role-screen";
import { ProfileSetupScreen } from "./profile-setup-screen";
import { SignInScreen } from "./sign-in-screen";

export const signInScreens: ScreenDefinition[] = [
  { name: "SignIn", component: SignInScreen },
  { name: "Article", component: ArticleScreen },
];

export const setupScreens: ScreenDefinition[] = [
  { name: "ChooseRole", component: ChooseRoleScreen },
  { name: "ProfileSetup", component: ProfileSetupScreen },
  { name: "Article", component: ArticleScreen },
  { name: "DeleteAccount", component: DeleteAccountScreen },
];
