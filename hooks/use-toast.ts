import { createContext, use } from "react";

export const ToastContext = createContext<(message: string) => void>(() => undefined);

/** Returns the function that shows and announces a short message above every screen. */
export function useToast(): (message: string) => void {
  return use(ToastContext);
}
