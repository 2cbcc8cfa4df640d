import type { User } from "@/lib/api/generated";
import { pasteText, press } from "./actions";
import type { FakeApi } from "./fake-api";
import { settle } from "./render-app";

/** Goes through the sign-in screen as `user`. */
export async function signIn(api: FakeApi, user: User) {
  api.stub({
    "POST /auth/code": null,
    "POST /auth/verify": { token: "new-token", user },
    "GET /me": user,
  });
  await pasteText("Mobile number", "11998765432");
  await press("Text me a code");
  await pasteText("6-digit code", "012345");
  await settle();
}
