import type { LocalServer } from '../../test/support/LocalServer';
import { createTestCompany, type TestCompany } from '../../test/support/TestCompany';
import { createTestUser, type TestUser } from '../../test/support/TestUser';
import { LOGINS } from './logins';

const MINUTE_MS = 60_000;

export interface BakeryDevice {
  deviceId: string;
  serial: string;
  unitId: string;
}

export interface Bakery {
  company: TestCompany;
  manager: TestUser;
  operator: TestUser;
  /** The devices that sell every day. */
  counterDevices: BakeryDevice[];
  deliveryDevice: BakeryDevice;
  spareDevice: BakeryDevice;
}

export async function createBakery(server: LocalServer): Promise<Bakery> {
  const company = await createTestCompany(server, {
    owner: await createTestUser(server, LOGINS.owner),
    tradeName: 'Padaria Aurora',
    taxId: '12.ABC.345/01DE-35',
    unitNames: ['Centro'],
  });

  // The app lists units in the order of their creation.
  async function addUnit(name: string): Promise<string> {
    server.clock.advance(MINUTE_MS);
    const { unitId } = await company.owner.call('addUnit', { name });
    company.unitIds.push(unitId);
    return unitId;
  }

  const centroId = company.unitId;
  const jardinsId = await addUnit('Jardins');
  const vilaMarianaId = await addUnit('Vila Mariana');

  async function addDevice(label: string, serial: string, unitId: string): Promise<BakeryDevice> {
    return { ...(await company.addDevice({ label, serial, unitId })), unitId };
  }

  return {
    company,
    manager: await company.addMember('manager', [centroId, jardinsId], LOGINS.manager),
    operator: await company.addMember('operator', [centroId], LOGINS.operator),
    counterDevices: [
      await addDevice('Caixa 1', 'PB0923184', centroId),
      await addDevice('Balcão', 'PB0955007', jardinsId),
      await addDevice('Cafeteria', 'PB0961342', vilaMarianaId),
    ],
    deliveryDevice: await addDevice('Entregas', 'PB0871552', centroId),
    spareDevice: await addDevice('Reserva', 'PB0710236', jardinsId),
  };
}
