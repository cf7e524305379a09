export type DevicesParams = {
  Devices: { deviceId?: string } | undefined;
  AddDevice: undefined;
};
