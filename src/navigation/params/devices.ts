export type DevicesParams = {
  Devices: undefined;
  AddDevice: undefined;
  DeviceDetail: { deviceId: string };
  EditDevice: { deviceId: string };
};
