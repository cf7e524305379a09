export type DevicesParams = {
  Devices: undefined;
  AddDevice: { serial: string } | undefined;
  DeviceDetail: { deviceId: string };
  EditDevice: { deviceId: string };
};
