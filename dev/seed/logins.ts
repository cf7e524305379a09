const PASSWORD = 'padaria-aurora';

export const LOGINS = {
  owner: { name: 'Ana Souza', email: 'ana@aurora.example', password: PASSWORD },
  manager: { name: 'Bruno Alves', email: 'bruno@aurora.example', password: PASSWORD },
  operator: { name: 'Caio Lima', email: 'caio@aurora.example', password: PASSWORD },
};
