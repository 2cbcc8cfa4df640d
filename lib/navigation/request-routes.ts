export type RequestRoutes = {
  Request: undefined;
  Vehicles: undefined;
};
