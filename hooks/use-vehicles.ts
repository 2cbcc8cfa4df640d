import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { getErrorCode } from "@/lib/api/errors";
import {
  createVehicle,
  deleteVehicle,
  listVehicles,
  updateVehicle,
  type Vehicle,
  type VehicleInput,
} from "@/lib/api/generated";
import { PERSISTED_QUERY_OPTIONS } from "@/lib/api/query-options";

const VEHICLES_KEY = ["vehicles"];

export function useVehiclesQuery(): UseQueryResult<Vehicle[]> {
  return useQuery({
    queryKey: VEHICLES_KEY,
    queryFn: async () => (await listVehicles()).data.items,
    ...PERSISTED_QUERY_OPTIONS,
  });
}

async function updateCachedVehicles(
  queryClient: QueryClient,
  update: (vehicles: Vehicle[]) => Vehicle[],
): Promise<void> {
  await queryClient.cancelQueries({ queryKey: VEHICLES_KEY });
  queryClient.setQueryData<Vehicle[]>(VEHICLES_KEY, (vehicles = []) => update(vehicles));
}

function upsertVehicle(vehicles: Vehicle[], saved: Vehicle): Vehicle[] {
  if (!vehicles.some(({ id }) => id === saved.id)) return [...vehicles, saved];
  return vehicles.map((vehicle) => (vehicle.id === saved.id ? saved : vehicle));
}

interface SaveVehicleOptions {
  /** Without it a new vehicle is created. */
  id: string | undefined;
  /** Runs even when the user has left the form. */
  onSaved(): void;
}

export function useSaveVehicleMutation({
  id,
  onSaved,
}: SaveVehicleOptions): UseMutationResult<Vehicle, Error, VehicleInput> {
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(body) {
      const response = await (id ? updateVehicle({ path: { id }, body }) : createVehicle({ body }));
      return response.data;
    },
    async onSuccess(saved) {
      await updateCachedVehicles(queryClient, (vehicles) => upsertVehicle(vehicles, saved));
      onSaved();
    },
  });
}

export function useDeleteVehicleMutation(id: string): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      try {
        await deleteVehicle({ path: { id } });
      } catch (error) {
        // An earlier attempt whose response was lost has already deleted it.
        if (getErrorCode(error) !== "not_found") throw error;
      }
    },
    onSuccess: () =>
      updateCachedVehicles(queryClient, (vehicles) =>
        vehicles.filter((vehicle) => vehicle.id !== id),
      ),
  });
}
