const account = (mailbox, displayName, tier = 'free') => ({
  mailbox,
  email: `${mailbox}@tablemoot.test`,
  displayName,
  tier,
});

export const TEST_LOGINS = [
  account('free', 'Frida Okafor'),
  account('basic', 'Basil Moreno', 'basic'),
  account('pro', 'Priya Lindqvist', 'pro'),
];

export const REGULARS = [
  account('jonah', 'Jonah Reyes', 'pro'),
  account('mei', 'Mei Tanaka', 'basic'),
  account('tomas', 'Tomás Alves'),
  account('ingrid', 'Ingrid Bauer'),
  account('sam', 'Sam Whitlock'),
  account('noor', 'Noor Haddad'),
];
