import { useMutation } from "@tanstack/react-query";
import { useLocationAccess } from "./use-location";
import { useIsAvailable, useSavePresenceMutation } from "./use-presence";
import { useServices } from "./use-runtime";

interface AvailabilityToggle {
  setAvailable(isAvailable: boolean): void;
  isBusy: boolean;
  /** The last attempt to go online found no GPS fix. */
  hasNoFix: boolean;
  error: Error | null;
}

/** Going online takes precise location access and a GPS fix; going offline takes neither. */
export function useAvailabilityToggle(): AvailabilityToggle {
  const { location } = useServices();
  const { access, requestAccess } = useLocationAccess();
  const savePresence = useSavePresenceMutation();
  const isApplied = useIsAvailable() === savePresence.variables?.isOnline;
  const locateDevice = useMutation({
    async mutationFn() {
      const isGranted = access === "granted" || (await requestAccess()) === "granted";
      return isGranted ? location.getCurrentPosition() : null;
    },
  });

  function setAvailable(isAvailable: boolean): void {
    if (!isAvailable) return savePresence.mutate({ isOnline: false });
    savePresence.reset();
    locateDevice.mutate(undefined, {
      onSuccess: (position) => position && savePresence.mutate({ isOnline: true, position }),
    });
  }

  return {
    setAvailable,
    isBusy: locateDevice.isPending || savePresence.isPending,
    hasNoFix: locateDevice.isError,
    error: isApplied ? null : savePresence.error,
  };
}
